import { screen } from '@testing-library/react-native'

import { renderWithApp } from '#test/views/render-with-app.js'
import { NoticeArea } from '#views/components/app/notice-area.js'
import { Menu } from '#views/components/common/menu.js'

const queryArea = () => screen.queryByTestId('notice-area', { includeHiddenElements: true })

test('an uncovered page has an area for notices at its bottom', async () => {
  await renderWithApp(<NoticeArea />)

  expect(queryArea()).not.toBeNull()
})

test('an open menu removes the area, so that no notice covers its items', async () => {
  await renderWithApp(<><NoticeArea /><Menu title='Menu' items={[]} onClose={() => {}} /></>)

  expect(queryArea()).toBeNull()
})

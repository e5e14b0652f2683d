import { screen } from '@testing-library/react-native'

import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { CreditsPage } from '#views/pages/credits-page.js'

test('pressing a sound bank shows its copyright notice', async () => {
  await renderWithApp(<CreditsPage />)
  expect(screen.queryByText(/Frank Wen/)).toBeNull()

  await pressButton(/^FluidR3 Mono/)

  expect(screen.getByText(/Frank Wen/)).toBeOnTheScreen()
})

import { screen } from '@testing-library/react-native'
import { useState } from 'react'

import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { Button } from '#views/components/common/button.js'
import { List } from '#views/components/common/list.js'

function ShrinkingList () {
  const [labels, setLabels] = useState(['First', 'Second'])
  return <List data={labels} renderItem={({ item }) => <Button label={item} onPress={() => setLabels(['First'])} />} />
}

function findLayoutHandler (element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent)
}

test('the layout event of a row that has been removed is ignored', async () => {
  await renderWithApp(<ShrinkingList />)
  const handleLayout = findLayoutHandler(await screen.findByRole('button', { name: 'Second' }))

  await pressButton('Second')

  expect(() => handleLayout({ nativeEvent: { layout: { width: 100, height: 48 } } })).not.toThrow()
})

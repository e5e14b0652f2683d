import { render, screen } from '@testing-library/react-native'

import { Avatar } from '#views/components/common/avatar.js'

test.each([
  ['test', 'T'],
  [' Test  Host With More Words', 'TH'],
  ['🎸 Guest', '🎸G']
])('the avatar of "%s" shows "%s"', (name, initials) => {
  render(<Avatar name={name} />)

  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen()
})

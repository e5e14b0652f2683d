import { act, screen } from '@testing-library/react-native'

import { noticeShown } from '#core/notices/slice.js'
import { SHEET_TRANSITION_MS } from '#styles/motion.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { Sheet } from '#views/components/common/sheet.js'
import { StatusText } from '#views/components/common/status-text.js'
import { AppRoutes } from '#views/routes.js'
import { SignUpPage } from '#views/pages/sign-up-page.js'

const renderRoutes = (path) => renderWithApp(<AppRoutes />, { path, routePath: '/*' })

/** TalkBack ignores `accessibilityViewIsModal`, which the default queries honor. */
function isHiddenFromTalkBack (element) {
  if (element === null) return false
  return element.props.importantForAccessibility === 'no-hide-descendants' || isHiddenFromTalkBack(element.parent)
}

const getSettingsTab = () => screen.getByLabelText('Settings', { includeHiddenElements: true })

test('a sheet hides the page behind it from TalkBack', async () => {
  await renderRoutes('/projects/new')

  expect(isHiddenFromTalkBack(getSettingsTab())).toBe(true)
})

test('a menu hides the page behind it from TalkBack', async () => {
  await renderRoutes('/settings')

  await pressButton(/^Count-in/)

  expect(isHiddenFromTalkBack(getSettingsTab())).toBe(true)
})

test('closing a menu exposes the page again', async () => {
  await renderRoutes('/settings')
  await pressButton(/^Count-in/)

  await pressButton('Close')

  expect(isHiddenFromTalkBack(getSettingsTab())).toBe(false)
})

test('the title of a sheet takes focus once it has slid in', async () => {
  const screenReader = { focusView: jest.fn() }
  const { services } = await renderWithApp(<Sheet title='Export' onClose={() => {}} />, { services: { screenReader } })

  await act(() => services.clock.advance(SHEET_TRANSITION_MS))

  expect(screenReader.focusView.mock.calls.map(([view]) => view.props.children)).toEqual(['Export'])
})

test('a notice is announced', async () => {
  const { store, getAnnouncements } = await renderWithApp(null)

  await act(async () => store.dispatch(noticeShown({ messageKey: 'members.linkCopied' })))

  expect(getAnnouncements()).toEqual(['Link copied.'])
})

test('a status text is announced', async () => {
  const { getAnnouncements } = await renderWithApp(<StatusText>3 found</StatusText>)

  expect(getAnnouncements()).toEqual(['3 found'])
})

test('the error of a field is announced', async () => {
  const { getAnnouncements } = await renderWithApp(<SignUpPage />)

  await pressButton('Create account')

  expect(getAnnouncements()).toContain('Enter your name.')
})

test('a field repeats its error when it has focus', async () => {
  await renderWithApp(<SignUpPage />)

  await pressButton('Create account')

  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Enter your name.')
})

import { act, fireEvent, screen, userEvent } from '@testing-library/react-native'

import { selectProjects } from '#core/projects/selectors.js'
import { createProject } from '#core/projects/thunks.js'
import { userSignedIn } from '#core/session/slice.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { NewProjectSheet } from '#views/components/projects/new-project-sheet.js'
import { ProjectsPage } from '#views/pages/projects-page.js'

const renderSignedIn = (element) => renderWithApp(element, { actions: [userSignedIn(TEST_USER)] })

async function renderProjectList () {
  const app = await renderSignedIn(<ProjectsPage />)
  await act(async () => app.store.dispatch(createProject({ type: 'music', title: 'Demo', tempoBpm: 100 })))
  return app
}

test('a list that has not loaded is not shown as empty while offline', async () => {
  const { services } = await renderSignedIn(<ProjectsPage />)

  await act(async () => services.networkStatus.setIsConnected(false))

  expect(screen.getByText('Your projects aren’t on this phone yet')).toBeOnTheScreen()
})

test('a renamed project shows its new title', async () => {
  await renderProjectList()
  await pressButton('Options for Demo')
  await pressButton('Rename')
  await userEvent.paste(screen.getByLabelText('Title'), 'Final mix')

  await pressButton('Save')

  expect(screen.getByRole('button', { name: 'Final mix' })).toBeOnTheScreen()
})

test('a screen reader hears the details of a project', async () => {
  await renderProjectList()

  expect(screen.getByRole('button', { name: 'Demo' })).toHaveAccessibilityValue({ text: /^Music · 100 bpm, \w/ })
})

test('a screen reader can tap a tempo', async () => {
  const { services } = await renderSignedIn(<NewProjectSheet />)
  const activateTap = () => fireEvent(screen.getByRole('button', { name: 'Tap' }), 'accessibilityAction')

  for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
    activateTap()
    await act(() => services.clock.advance(750))
  }

  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('80')
})

test('the owner is not offered Leave project', async () => {
  await renderProjectList()

  await pressButton('Options for Demo')

  expect(screen.queryByRole('button', { name: 'Leave project' })).toBeNull()
})

test('a podcast has no tempo field', async () => {
  await renderSignedIn(<NewProjectSheet />)

  await userEvent.press(screen.getByRole('radio', { name: /Podcast/ }))

  expect(screen.queryByLabelText('Tempo')).toBeNull()
})

test('a project without a title gets the default one', async () => {
  const { store } = await renderSignedIn(<NewProjectSheet />)

  await pressButton('Open studio')

  expect(selectProjects(store.getState())[0].title).toBe('Untitled song')
})

test('closing the sheet asks before discarding a typed title', async () => {
  await renderSignedIn(<NewProjectSheet />)
  await userEvent.paste(screen.getByLabelText('Title'), 'Demo')

  await pressButton('Close')

  expect(screen.getByText('Discard this new project?')).toBeOnTheScreen()
})

import { act, fireEvent, screen } from '@testing-library/react-native'
import { useRoutes } from 'react-router-native'

import { selectProjectState } from '#core/project/selectors.js'
import { userSignedIn } from '#core/session/slice.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { StudioPage } from '#views/pages/studio-page.js'
import { studioSheetRoutes } from '#views/studio-sheet-routes.js'

const MEMBERS = [{ userId: TEST_USER.uid, displayName: TEST_USER.displayName, colorIndex: 0, role: 'owner' }]

function StudioRoutes () {
  return useRoutes([{ path: '/projects/:projectId', element: <StudioPage />, children: studioSheetRoutes }])
}

/** Jest computes no layout, so this gives a measured view the size that it has on a phone. */
export async function emitLayout (testId) {
  await act(async () => fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } }))
}

export async function renderStudioPage (getProjectSnapshot, services) {
  const backend = createFakeBackend({ functions: { getProjectSnapshot } })
  const app = await renderWithApp(<StudioRoutes />, {
    services: { backend, ...services },
    actions: [userSignedIn(TEST_USER)],
    path: '/projects/project-1',
    routePath: '*',
    theme: 'dark'
  })
  return { ...app, backend, getProjectState: () => selectProjectState(app.store.getState()) }
}

/** Opens the Studio on `state`, which `buildProject` returns. */
export async function renderStudio (state) {
  const { project, tracks, clips, effects, markers } = state
  const entities = {
    tracks: Object.values(tracks),
    clips: Object.values(clips),
    effects: Object.values(effects),
    markers: Object.values(markers)
  }
  const app = await renderStudioPage(({ clientId }) => ({ project, ...entities, members: MEMBERS, clientId, sequenceNumber: 0 }))
  await screen.findByTestId('timeline')
  await emitLayout('timeline')
  return app
}

export async function pressControl (name, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })))
}

export async function runAction (element, actionName) {
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }))
}

export function getSlider (name) {
  return screen.getByRole('adjustable', { name })
}

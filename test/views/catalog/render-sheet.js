import { networkStatusChanged } from '#core/connection/slice.js'
import { projectOpened } from '#core/project/events.js'
import { selectProjectState } from '#core/project/selectors.js'
import { buildProject } from '#test/builders.js'
import { createFakeCatalog } from '#test/fakes/create-fake-catalog.js'
import { openProjectState } from '#test/support/open-project-state.js'
import { renderWithApp } from '#test/views/render-with-app.js'

export async function renderSheet (element, { project, isOffline = false, services, ...catalog } = {}) {
  const app = await renderWithApp(element, {
    services: { ...createFakeCatalog(catalog).services, ...services },
    actions: [networkStatusChanged(!isOffline), openProjectState(buildProject(project)), projectOpened({ projectId: 'project-1' })],
    path: '/projects/project-1/sheet',
    routePath: '/projects/:projectId/sheet',
    theme: 'dark'
  })
  return { ...app, listEntities: (name) => Object.values(selectProjectState(app.store.getState())[name]) }
}

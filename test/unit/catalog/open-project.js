import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import { projectOpened } from '#core/project/events.js'
import { buildProject } from '#test/builders.js'
import { createFakeAudioBinding } from '#test/fakes/create-fake-audio-binding.js'
import { createFakeCatalog } from '#test/fakes/create-fake-catalog.js'
import { flushTasks, startSession } from '#test/fakes/start-session.js'
import { openProjectState } from '#test/support/open-project-state.js'

/** Starts the app on a fake catalog with the project of `projectFields` open. */
export async function openProject (projectFields, catalog = createFakeCatalog()) {
  const binding = createFakeAudioBinding()
  const app = await startSession({ ...catalog.services, audioEngine: createAudioEngine({ binding }) })
  const state = buildProject(projectFields)
  app.store.dispatch(openProjectState(state))
  app.store.dispatch(projectOpened({ projectId: state.project.id }))
  await flushTasks()
  return { ...app, binding }
}

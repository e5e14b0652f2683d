import { randomUUID } from 'node:crypto'
import { deleteApp, initializeApp } from 'firebase/app'
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth'
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions'
import { createDemoSong } from '#dev/catalog/demo-song.js'
import { HOST, PROJECT_ID, ports, urls } from '#dev/stack/addresses.js'

async function signIn ({ email, password }) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, email)
  connectAuthEmulator(getAuth(app), urls.auth, { disableWarnings: true })
  connectFunctionsEmulator(getFunctions(app), HOST, ports.functions)
  await signInWithEmailAndPassword(getAuth(app), email, password)
  return {
    callFunction: async (name, data) => (await httpsCallable(getFunctions(app), name)(data)).data,
    close: () => deleteApp(app)
  }
}

function listOperations ({ project, tracks, clips, effects, markers }) {
  return [
    { type: 'updateProject', fields: { key: project.key } },
    ...tracks.map((track) => ({ type: 'addTrack', track })),
    ...effects.map((effect) => ({ type: 'addEffect', effect })),
    ...clips.map((clip) => ({ type: 'addClip', clip })),
    ...markers.map((marker) => ({ type: 'addMarker', marker }))
  ]
}

/** Creates the demo song through the same functions as the app, and lets `memberAccount` join it. */
export async function seedDemoProject ({ ownerAccount, memberAccount }) {
  const [owner, member] = await Promise.all([ownerAccount, memberAccount].map(signIn))
  const song = createDemoSong()
  const { type, title, tempoBpm } = song.project
  const { projectId } = await owner.callFunction('createProject', { id: randomUUID(), type, title, tempoBpm })

  const operations = listOperations(song).map((operation, index) => ({ sequenceNumber: index + 1, baseVersion: 0, operation }))
  const [{ rejections }, { token }] = await Promise.all([
    owner.callFunction('submitOperations', { projectId, clientId: randomUUID(), operations }),
    owner.callFunction('createInvite', { projectId })
  ])
  if (rejections.length > 0) throw new Error(`The demo song has invalid operations: ${JSON.stringify(rejections)}`)
  await member.callFunction('acceptInvite', { token })

  await Promise.all([owner.close(), member.close()])
}

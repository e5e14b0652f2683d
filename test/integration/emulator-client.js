import '#dev/stack/use-emulators.js'

import { randomUUID } from 'node:crypto'

import { initializeApp as initializeAdminApp } from 'firebase-admin/app'
import { getAuth as getAdminAuth } from 'firebase-admin/auth'
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore'
import { deleteApp, initializeApp } from 'firebase/app'
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth'
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore'
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions'

import { HOST, PROJECT_ID, ports, urls } from '#dev/stack/addresses.js'
import { createBackend } from '#services/firebase/backend.js'

const PASSWORD = 'test-password'

const adminApp = initializeAdminApp({ projectId: PROJECT_ID }, 'emulator-client')
const clientApps = []

export const adminFirestore = getAdminFirestore(adminApp)
export const adminAuth = getAdminAuth(adminApp)

// The SDK logs every denied request, and tests make those on purpose.
setLogLevel('silent')

/** Returns `{ auth, backend }` for a signed-out device. */
export function createClient ({ functionsPort = ports.functions } = {}) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test-api-key' }, randomUUID())
  const auth = getAuth(app)
  const firestore = getFirestore(app)
  const functions = getFunctions(app)
  connectAuthEmulator(auth, urls.auth, { disableWarnings: true })
  connectFirestoreEmulator(firestore, HOST, ports.firestore)
  connectFunctionsEmulator(functions, HOST, functionsPort)
  clientApps.push(app)
  return { auth, backend: createBackend({ firestore, functions }) }
}

export function closeClients () {
  return Promise.all(clientApps.splice(0).map(deleteApp))
}

export async function createTestUser ({ displayName = 'Test Host', isEmailVerified = true, functionsPort } = {}) {
  const email = `user-${randomUUID()}@example.test`
  const { uid } = await adminAuth.createUser({ email, password: PASSWORD, displayName, emailVerified: isEmailVerified })
  const client = createClient({ functionsPort })
  await signInWithEmailAndPassword(client.auth, email, PASSWORD)
  return { uid, email, password: PASSWORD, displayName, ...client }
}

export async function createTestProject (owner, { type = 'music', title = 'Demo', tempoBpm = 120 } = {}) {
  const { projectId } = await owner.backend.callFunction('createProject', { id: randomUUID(), type, title, tempoBpm })
  return projectId
}

export async function addTestMember (owner, projectId, user) {
  const { token } = await owner.backend.callFunction('createInvite', { projectId })
  await user.backend.callFunction('acceptInvite', { token })
}

export function numberOperations (operations, firstSequenceNumber = 1) {
  return operations.map((operation, index) => ({ sequenceNumber: firstSequenceNumber + index, baseVersion: 0, operation }))
}

export function submitTestOperations (user, projectId, operations) {
  return user.backend.callFunction('submitOperations', { projectId, clientId: randomUUID(), operations: numberOperations(operations) })
}

import './enforce-indexes.js'

import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'

import { createEmitter } from '#dev/device/create-emitter.js'
import { createDiskMediaStore } from '#dev/media-store/disk-media-store.js'
import { createFunctions } from '#functions/create-functions.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { createFakeClock } from '#test/fakes/create-fake-clock.js'

import { createRefetchingListeners } from './create-refetching-listeners.js'
import { adminAuth, adminFirestore } from './emulator-client.js'

const config = {
  linkBaseUrl: 'https://roomtone.example.test',
  mailFrom: 'Roomtone <invites@example.test>',
  appleAppId: 'TEAMID.com.roomtone.app',
  androidPackageName: 'com.roomtone.app',
  androidCertificateFingerprints: ['AA:BB']
}

const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'roomtone-test-media-'))
process.on('exit', () => rmSync(mediaDirectory, { recursive: true, force: true }))

const copyAsJson = (value) => JSON.parse(JSON.stringify(value ?? null))

const isReadOnlyCall = (name, data) => ['getProjectSnapshot', 'checkConnection'].includes(name) || data?.operations?.length === 0

/** Returns an empty database of its own, for a test that reads or deletes across projects. */
export function createIsolatedFirestore () {
  const projectId = `demo-${randomUUID().slice(0, 18)}`
  // An emulator that has imported saved data copies it into the default database of every project.
  return getFirestore(initializeApp({ projectId }, projectId), 'isolated')
}

/** Runs the real functions in this process against the emulators, with a clock that the test moves. */
export function createTestServer (overrides = {}) {
  const sentMails = []
  const signUrl = async (key) => `https://media.example.test/${key}`
  const dependencies = {
    config,
    auth: adminAuth,
    firestore: adminFirestore,
    clock: createFakeClock(Date.now()),
    mailer: { sendMail: async (mail) => sentMails.push(mail) },
    mediaStore: { ...createDiskMediaStore(path.join(mediaDirectory, randomUUID())), getUrl: signUrl, getUploadUrl: signUrl },
    enqueueTask: async () => {},
    ...overrides
  }
  const functions = createFunctions(dependencies)
  const writes = createEmitter()

  /** Calls a function as `user`, or signed out for null. It rejects as the backend service does. */
  async function call (user, name, data) {
    const auth = user && { uid: user.uid, token: { name: user.displayName } }
    try {
      return copyAsJson(await functions[name].run({ auth, data: copyAsJson(data) }))
    } catch (error) {
      throw Object.assign(error, { reason: error.details?.reason ?? null })
    } finally {
      if (!isReadOnlyCall(name, data)) writes.emit()
    }
  }

  /** Returns `user` with a backend whose calls go to this server. */
  function connect (user) {
    return { ...user, backend: { ...user.backend, callFunction: (name, data) => call(user, name, data) } }
  }

  /** Creates an account without a client SDK, whose backend calls this server and listens to what sync uses. */
  async function createUser ({ displayName = 'Test Host', isEmailVerified = true } = {}) {
    const email = `user-${randomUUID()}@example.test`
    const { uid } = await adminAuth.createUser({ email, displayName, emailVerified: isEmailVerified })
    const listeners = createRefetchingListeners({ firestore: dependencies.firestore, writes, userId: uid })
    return connect({ uid, email, displayName, backend: { ...createFakeBackend(), ...listeners } })
  }

  return { ...dependencies, dependencies, functions, sentMails, call, connect, createUser }
}

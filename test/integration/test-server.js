import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'

import { createDiskMediaStore } from '#dev/media-store/disk-media-store.js'
import { createFunctions } from '#functions/create-functions.js'
import { createFakeClock } from '#test/fakes/create-fake-clock.js'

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

/** Returns an empty database of its own, for a test that reads or deletes across projects. */
export function createIsolatedFirestore () {
  const projectId = `demo-${randomUUID().slice(0, 18)}`
  return getFirestore(initializeApp({ projectId }, projectId))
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

  /** Calls a function as `user`, or signed out for null. It rejects as the backend service does. */
  async function call (user, name, data) {
    const auth = user && { uid: user.uid, token: { email: user.email, email_verified: true, name: user.displayName } }
    try {
      return copyAsJson(await functions[name].run({ auth, data: copyAsJson(data) }))
    } catch (error) {
      throw Object.assign(error, { reason: error.details?.reason ?? null })
    }
  }

  /** Returns `user` with a backend whose calls go to this server. */
  function connect (user) {
    return { ...user, backend: { ...user.backend, callFunction: (name, data) => call(user, name, data) } }
  }

  /** Creates an account without a client SDK, which is enough to call functions. */
  async function createUser ({ displayName = 'Test Host', isEmailVerified = true } = {}) {
    const email = `user-${randomUUID()}@example.test`
    const { uid } = await adminAuth.createUser({ email, displayName, emailVerified: isEmailVerified })
    return connect({ uid, email, displayName })
  }

  return { ...dependencies, dependencies, functions, sentMails, call, connect, createUser }
}

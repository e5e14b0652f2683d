import { readFile } from 'node:fs/promises'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { getFunctions } from 'firebase-admin/functions'
import { createTransport } from 'nodemailer'
import { createS3MediaStore } from './media/s3-media-store.js'

// The default dispatch deadline of Cloud Tasks is 10 minutes, while an export may run for 30.
const TASK_DEADLINE_SECONDS = 1800

/** Returns the argument of createFunctions. The default Firebase app must already be initialized. */
export function createDependencies ({ config, purchaseVerifiers, engineWasmPath }) {
  let engineModule = null

  return {
    config,
    purchaseVerifiers,
    auth: getAuth(),
    firestore: getFirestore(),
    mailer: createTransport({ url: config.smtpUrl }),
    mediaStore: createS3MediaStore(config.mediaStore),
    clock: { getTimeMs: () => Date.now() },

    enqueueTask (functionName, data) {
      return getFunctions().taskQueue(functionName).enqueue(data, { dispatchDeadlineSeconds: TASK_DEADLINE_SECONDS })
    },

    async loadEngine () {
      engineModule ??= await WebAssembly.compile(await readFile(engineWasmPath))
      return engineModule
    }
  }
}

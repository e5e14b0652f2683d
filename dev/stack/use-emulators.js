import { HOST, PROJECT_ID, ports } from './addresses.js'

// Importing this module points the Admin SDK, in this process and its children, at the local emulators.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  CLOUD_TASKS_EMULATOR_HOST: `${HOST}:${ports.tasks}`,
  // Google's auth library otherwise looks for credentials at the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:${ports.app}`
})

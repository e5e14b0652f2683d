import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { createDiskMediaStore } from '#dev/media-store/disk-media-store.js'
import { createS3MediaStore } from '#functions/media/s3-media-store.js'
import { publishMetadata } from './publish-metadata.js'

export const DESTINATION_OPTIONS = {
  output: { type: 'string' },
  dev: { type: 'boolean' },
  project: { type: 'string' }
}

export const DESTINATION_USAGE = `Give exactly one destination:
  --output DIRECTORY  write the files and their metadata to a directory
  --dev               publish to the stack that "npm run dev" is running
  --project ID        publish to a Firebase project and the media store in the MEDIA_STORE_* variables`

const MEDIA_STORE_VARIABLES = {
  endpoint: 'MEDIA_STORE_ENDPOINT',
  bucket: 'MEDIA_STORE_BUCKET',
  region: 'MEDIA_STORE_REGION',
  accessKeyId: 'MEDIA_STORE_ACCESS_KEY_ID',
  secretAccessKey: 'MEDIA_STORE_SECRET_ACCESS_KEY'
}

function createFirestoreDestination (firestore, mediaStore) {
  return { mediaStore, publishEntries: (kind, entries) => publishMetadata(firestore, kind, entries) }
}

function openDirectory (directory) {
  return {
    mediaStore: createDiskMediaStore(directory),
    async publishEntries (kind, entries) {
      const filePath = path.join(directory, `${kind}s.json`)
      const earlierEntries = existsSync(filePath) ? JSON.parse(await readFile(filePath, 'utf8')) : []
      const entriesById = new Map([...earlierEntries, ...entries].map((entry) => [entry.id, entry]))
      await mkdir(directory, { recursive: true })
      await writeFile(filePath, JSON.stringify([...entriesById.values()], null, 2))
    }
  }
}

// Imported on demand, because loading the dev stack's admin module points Firebase at the emulators.
async function openDevStack () {
  const { adminFirestore } = await import('#dev/stack/admin.js')
  const { mediaDirectory } = await import('#dev/stack/directories.js')
  return createFirestoreDestination(adminFirestore, createDiskMediaStore(mediaDirectory))
}

async function openProject (projectId) {
  const missingNames = Object.values(MEDIA_STORE_VARIABLES).filter((name) => !process.env[name])
  if (missingNames.length > 0) throw new Error(`--project needs these environment variables: ${missingNames.join(', ')}`)
  const config = Object.fromEntries(Object.entries(MEDIA_STORE_VARIABLES).map(([field, name]) => [field, process.env[name]]))
  const { initializeApp } = await import('firebase-admin/app')
  const { getFirestore } = await import('firebase-admin/firestore')
  return createFirestoreDestination(getFirestore(initializeApp({ projectId })), createS3MediaStore(config))
}

/** @returns {Promise<{ mediaStore: object, publishEntries: (kind: string, entries: object[]) => Promise<void> }>} */
export async function openDestination ({ output, dev, project }) {
  if ([output, dev, project].filter(Boolean).length !== 1) throw new Error(DESTINATION_USAGE)
  if (output) return openDirectory(output)
  return dev ? openDevStack() : openProject(project)
}

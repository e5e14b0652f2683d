import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { createLocalFiles } from '#services/file-system.js'
import { createFileTransfers } from '#services/file-transfers.js'
import { createFakeNativeFiles } from '#test/fakes/create-fake-native-files.js'

/** The phone's fileSystem adapter on a temporary directory. `nativeOverrides` replaces functions of react-native-fs. */
export function createPhoneFiles (context, platform, nativeOverrides = {}) {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'roomtone-files-'))
  context.after(() => rmSync(directory, { recursive: true }))

  const nativeFiles = { ...createFakeNativeFiles({ platform, directory }), ...nativeOverrides }
  const localFiles = createLocalFiles({ nativeFiles, platform, createId: randomUUID })
  return { directory, files: { ...localFiles, ...createFileTransfers({ nativeFiles, localFiles }) } }
}

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createKeyValueFileSystem } from '#dev/device/key-value-file-system.js'

function createFileSystem (freeBytes = Infinity) {
  return createKeyValueFileSystem({ store: new Map(), getFreeBytes: () => freeBytes })
}

test('listDirectory lists direct children only', async () => {
  const files = createFileSystem()
  await files.writeText('/documents/assets/take/0.flac', 'audio')

  assert.deepEqual(await files.listDirectory('/documents'), [{
    name: 'assets',
    path: '/documents/assets',
    isDirectory: true,
    sizeBytes: 0
  }])
})

test('remove keeps a sibling whose name starts the same', async () => {
  const files = createFileSystem()
  await files.writeText('/documents/take/0.flac', 'first')
  await files.writeText('/documents/take-2/0.flac', 'second')

  await files.remove('/documents/take')

  assert.equal(await files.getSize('/documents'), 'second'.length)
})

test('appends that are not awaited keep their order', async () => {
  const files = createFileSystem()

  files.appendBytes('/take.pcm', Uint8Array.of(1))
  files.appendBytes('/take.pcm', Uint8Array.of(2))

  assert.deepEqual(await files.readBytes('/take.pcm'), Uint8Array.of(1, 2))
})

test('a write to a full disk fails', async () => {
  await assert.rejects(createFileSystem(0).writeText('/queue.json', '[]'), { code: 'ENOSPC' })
})

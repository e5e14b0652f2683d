import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

const BYTES = Uint8Array.from([1, 2, 3, 4, 5])

/** Defines what the production MediaStore must do against any S3-protocol server. `directory` is for scratch files. */
export function testMediaStoreContract (mediaStore, directory) {
  const createPrefix = () => `projects/${randomUUID()}/`
  const sendPut = async (url, body) => (await fetch(url, { method: 'PUT', body })).status

  test('get returns a byte range of what put stored', async () => {
    const key = `${createPrefix()}object`
    await mediaStore.put(key, BYTES)

    assert.deepEqual(await mediaStore.get(key, { start: 1, end: 3 }), Uint8Array.from([2, 3]))
  })

  test('putFile stores a file', async () => {
    const key = `${createPrefix()}mix.mp3`
    await writeFile(path.join(directory, 'mix.mp3'), BYTES)

    await mediaStore.putFile(key, path.join(directory, 'mix.mp3'))

    assert.deepEqual(await mediaStore.get(key), BYTES)
  })

  test('get rejects for a missing object', async () => {
    await assert.rejects(mediaStore.get(`${createPrefix()}absent`), /status 404/)
  })

  test('deletePrefix deletes only the objects under its prefix', async () => {
    const prefix = createPrefix()
    await Promise.all(['a/0.flac', 'a/1.flac', 'ab/0.flac'].map((name) => mediaStore.put(prefix + name, BYTES)))

    await mediaStore.deletePrefix(`${prefix}a/`)

    assert.deepEqual(await mediaStore.list(prefix), [{ key: `${prefix}ab/0.flac`, sizeBytes: BYTES.length }])
  })

  test('list follows continuation tokens', async () => {
    const prefix = createPrefix()
    await Promise.all(['a', 'b', 'c'].map((name) => mediaStore.put(prefix + name, BYTES)))

    const objects = await mediaStore.list(prefix, { pageSize: 2 })

    assert.deepEqual(objects.map((object) => object.key), ['a', 'b', 'c'].map((name) => prefix + name))
  })

  test('signed URLs upload and download without credentials', async () => {
    const key = `${createPrefix()}0.flac`

    await sendPut(await mediaStore.getUploadUrl(key, BYTES.length), BYTES)

    const response = await fetch(await mediaStore.getUrl(key))
    assert.deepEqual(new Uint8Array(await response.arrayBuffer()), BYTES)
  })

  test('an upload URL refuses a body of another size', async () => {
    assert.equal(await sendPut(await mediaStore.getUploadUrl(`${createPrefix()}0.flac`, 4), BYTES), 403)
  })

  test('an upload URL refuses another key', async () => {
    const url = await mediaStore.getUploadUrl(`${createPrefix()}0.flac`, BYTES.length)

    assert.equal(await sendPut(url.replace('0.flac', '1.flac'), BYTES), 403)
  })

  test('a download URL does not allow an upload', async () => {
    assert.equal(await sendPut(await mediaStore.getUrl(`${createPrefix()}0.flac`), BYTES), 403)
  })

  test('an object cannot be read without a signature', async () => {
    const key = `${createPrefix()}0.flac`
    await mediaStore.put(key, BYTES)

    const response = await fetch((await mediaStore.getUrl(key)).split('?')[0])

    assert.equal(response.status, 403)
  })

  test('an expired URL is refused', async (context) => {
    const key = `${createPrefix()}0.flac`
    await mediaStore.put(key, BYTES)
    context.mock.timers.enable({ apis: ['Date'], now: Date.now() - 16 * 60 * 1000 })
    const url = await mediaStore.getUrl(key)
    context.mock.timers.reset()

    assert.equal((await fetch(url)).status, 403)
  })
}

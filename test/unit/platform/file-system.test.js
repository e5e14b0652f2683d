import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { test } from 'node:test'
import { createPhoneFiles } from './create-phone-files.js'

for (const platform of ['ios', 'android']) {
  test(`${platform}: writeBytes creates the parent directories`, async (context) => {
    const { files, directory } = createPhoneFiles(context, platform)

    await files.writeBytes(`${directory}/assets/take/peaks.bin`, Uint8Array.of(0, 128, 255))

    assert.deepEqual(await files.readBytes(`${directory}/assets/take/peaks.bin`), Uint8Array.of(0, 128, 255))
  })

  test(`${platform}: move replaces the destination`, async (context) => {
    const { files, directory } = createPhoneFiles(context, platform)
    await files.writeText(`${directory}/source`, 'new')
    await files.writeText(`${directory}/destination`, 'old')

    await files.move(`${directory}/source`, `${directory}/destination`)

    assert.equal(await files.readText(`${directory}/destination`), 'new')
  })

  test(`${platform}: moving a missing file keeps the destination`, async (context) => {
    const { files, directory } = createPhoneFiles(context, platform)
    await files.writeText(`${directory}/destination`, 'old')

    await assert.rejects(files.move(`${directory}/missing`, `${directory}/destination`))

    assert.equal(await files.readText(`${directory}/destination`), 'old')
  })

  test(`${platform}: readBytes at the end of the file is empty`, async (context) => {
    const { files, directory } = createPhoneFiles(context, platform)
    await files.writeText(`${directory}/file`, 'abc')

    assert.deepEqual(await files.readBytes(`${directory}/file`, { offset: 3, length: 8 }), new Uint8Array())
  })
}

test('android: a write that fails midway keeps the earlier content', async (context) => {
  async function writePartially (path) {
    await writeFile(path, '{"opera')
    throw new Error('ENOSPC')
  }
  const { files, directory } = createPhoneFiles(context, 'android', { writeFile: writePartially })
  await writeFile(`${directory}/queue.json`, '{}')

  await assert.rejects(files.writeText(`${directory}/queue.json`, '{"operations":[]}'))

  assert.equal(await files.readText(`${directory}/queue.json`), '{}')
})

test('getSize adds up nested files', async (context) => {
  const { files, directory } = createPhoneFiles(context, 'ios')
  await files.writeText(`${directory}/first`, 'abc')
  await files.writeText(`${directory}/nested/second`, 'de')

  assert.equal(await files.getSize(directory), 5)
})

test('getFileUri escapes the characters that would end a URI path', async (context) => {
  const { files } = createPhoneFiles(context, 'ios')

  assert.equal(await files.getFileUri('/caches/Take #1?.mp3'), 'file:///caches/Take%20%231%3F.mp3')
})

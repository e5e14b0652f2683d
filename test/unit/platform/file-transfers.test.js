import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { mock, test } from 'node:test'
import { createPhoneFiles } from './create-phone-files.js'

const JOB_ID = 7
const TRANSFER = { url: 'https://media.example.test/0.flac', path: '/0.flac' }

function createDownloader (statusCode, body) {
  return ({ toFile }) => ({ promise: writeFile(toFile, body).then(() => ({ statusCode })) })
}

function createUploader (getResult = () => new Promise(() => {})) {
  return mock.fn(() => ({ jobId: JOB_ID, promise: getResult() }))
}

function reportProgress (uploadFiles, jobId) {
  uploadFiles.mock.calls[0].arguments[0].progress({ jobId, totalBytesSent: 1, totalBytesExpectedToSend: 4 })
}

test('a download appears under its final name', async (context) => {
  const { files, directory } = createPhoneFiles(context, 'android', { downloadFile: createDownloader(200, 'audio') })

  await files.download({ ...TRANSFER, path: `${directory}/take/0.flac` })

  assert.equal(await files.readText(`${directory}/take/0.flac`), 'audio')
})

test('a refused download leaves no file', async (context) => {
  const { files, directory } = createPhoneFiles(context, 'android', { downloadFile: createDownloader(403, 'Request has expired') })

  await assert.rejects(files.download({ ...TRANSFER, path: `${directory}/0.flac` }), { statusCode: 403 })

  assert.deepEqual(await files.listDirectory(directory), [])
})

test('a download that iOS reports as resumable fails', async (context) => {
  function downloadFile ({ resumable }) {
    queueMicrotask(resumable)
    return { promise: new Promise(() => {}) }
  }
  const { files, directory } = createPhoneFiles(context, 'ios', { downloadFile })

  await assert.rejects(files.download({ ...TRANSFER, path: `${directory}/0.flac` }), /interrupted/)
})

test('an upload that iOS resolves without a status fails', async (context) => {
  const { files } = createPhoneFiles(context, 'ios', { uploadFiles: createUploader(async () => ({})) })

  await assert.rejects(files.upload(TRANSFER), { statusCode: undefined })
})

test('a refused upload carries its status', async (context) => {
  const refusal = Object.assign(new Error('Forbidden'), { result: { statusCode: 403 } })
  const { files } = createPhoneFiles(context, 'android', { uploadFiles: createUploader(() => Promise.reject(refusal)) })

  await assert.rejects(files.upload(TRANSFER), { statusCode: 403 })
})

test("an upload ignores another upload's progress", (context) => {
  const uploadFiles = createUploader()
  const { files } = createPhoneFiles(context, 'ios', { uploadFiles })
  const onProgress = mock.fn()
  files.upload({ ...TRANSFER, onProgress })

  reportProgress(uploadFiles, JOB_ID + 1)

  assert.equal(onProgress.mock.callCount(), 0)
})

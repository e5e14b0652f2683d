import { openAsBlob } from 'node:fs'
import { AwsClient } from 'aws4fetch'
import { XMLParser } from 'fast-xml-parser'
import pLimit from 'p-limit'
import { getMimeType } from '@roomtone/domain/exports/file-name.js'

const URL_LIFETIME_SECONDS = 15 * 60
const RETRY_COUNT = 3
const MAX_PAGE_SIZE = 1000
const DELETE_CONCURRENCY = 16

const listingParser = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' })

/**
 * The server's MediaStore, on the S3 protocol with path-style addresses.
 *
 * @param {object} config
 * @param {string} config.endpoint Origin that both the functions and the phones reach.
 */
export function createS3MediaStore ({ endpoint, bucket, region, accessKeyId, secretAccessKey }) {
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: RETRY_COUNT })

  function getObjectUrl (key) {
    return new URL(`/${bucket}/${key}`, endpoint)
  }

  function getSigningArguments (url, options) {
    url.searchParams.set('X-Amz-Expires', URL_LIFETIME_SECONDS)
    return [url, { ...options, aws: { signQuery: true, ...options.aws } }]
  }

  async function signUrl (key, options) {
    const request = await client.sign(...getSigningArguments(getObjectUrl(key), options))
    return request.url
  }

  async function sendRequest (url, options) {
    const response = await client.fetch(...getSigningArguments(url, options))
    if (!response.ok) {
      await response.body?.cancel()
      throw new Error(`Media store answered ${options.method} ${url.pathname} with status ${response.status}`)
    }
    return response
  }

  async function put (key, body) {
    const response = await sendRequest(getObjectUrl(key), { method: 'PUT', body })
    await response.arrayBuffer()
  }

  async function putFile (key, filePath) {
    await put(key, await openAsBlob(filePath, { type: getMimeType(key) }))
  }

  /** `range.end` is exclusive. */
  async function get (key, range) {
    const headers = range ? { range: `bytes=${range.start}-${range.end - 1}` } : {}
    const response = await sendRequest(getObjectUrl(key), { method: 'GET', headers })
    return new Uint8Array(await response.arrayBuffer())
  }

  async function listPage (prefix, pageSize, continuationToken) {
    const url = new URL(`/${bucket}`, endpoint)
    url.searchParams.set('list-type', '2')
    url.searchParams.set('prefix', prefix)
    url.searchParams.set('max-keys', pageSize)
    if (continuationToken) url.searchParams.set('continuation-token', continuationToken)
    const response = await sendRequest(url, { method: 'GET' })
    return listingParser.parse(await response.text()).ListBucketResult
  }

  async function list (prefix, { pageSize = MAX_PAGE_SIZE } = {}) {
    const objects = []
    let page
    do {
      page = await listPage(prefix, pageSize, page?.NextContinuationToken)
      for (const entry of page.Contents ?? []) {
        objects.push({ key: entry.Key, sizeBytes: Number(entry.Size) })
      }
    } while (page.IsTruncated === 'true')
    return objects
  }

  async function deleteObject (key) {
    await sendRequest(getObjectUrl(key), { method: 'DELETE' })
  }

  async function deletePrefix (prefix) {
    await pLimit(DELETE_CONCURRENCY).map(await list(prefix), (object) => deleteObject(object.key))
  }

  function getUrl (key) {
    return signUrl(key, { method: 'GET' })
  }

  /** The signature covers Content-Length, so the store refuses a body of any other size. */
  function getUploadUrl (key, sizeBytes) {
    return signUrl(key, { method: 'PUT', headers: { 'content-length': String(sizeBytes) }, aws: { allHeaders: true } })
  }

  return { put, putFile, get, list, delete: deleteObject, deletePrefix, getUrl, getUploadUrl }
}

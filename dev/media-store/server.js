import { once } from 'node:events'
import { createReadStream, existsSync } from 'node:fs'
import { stat } from 'node:fs/promises'
import { createServer } from 'node:http'
import { pipeline } from 'node:stream/promises'
import { XMLBuilder } from 'fast-xml-parser'
import { DEV_CREDENTIALS } from './config.js'
import { createDiskMediaStore } from './disk-media-store.js'
import { hasValidSignature } from './verify-signature.js'

const RANGE_PATTERN = /^bytes=(\d+)-(\d*)$/
const CORS_HEADERS = new Headers({
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, PUT',
  'access-control-allow-headers': '*',
  'cross-origin-resource-policy': 'cross-origin'
})

async function sendListing ({ store, searchParams, response }) {
  const objects = await store.list(searchParams.get('prefix') ?? '')
  const startIndex = Number(searchParams.get('continuation-token') ?? 0)
  const endIndex = startIndex + Number(searchParams.get('max-keys'))
  const ListBucketResult = {
    IsTruncated: endIndex < objects.length,
    NextContinuationToken: endIndex,
    Contents: objects.slice(startIndex, endIndex).map((object) => ({ Key: object.key, Size: object.sizeBytes }))
  }
  response.writeHead(200, { 'content-type': 'application/xml' }).end(new XMLBuilder().build({ ListBucketResult }))
}

async function sendFile ({ filePath, request, response }) {
  const { size } = await stat(filePath)
  const range = RANGE_PATTERN.exec(request.headers.range ?? '')
  if (range === null) {
    response.writeHead(200, { 'content-length': size, 'accept-ranges': 'bytes' })
    return pipeline(createReadStream(filePath), response)
  }
  const start = Number(range[1])
  const end = Math.min(size - 1, range[2] === '' ? Infinity : Number(range[2]))
  if (start > end) return response.writeHead(416).end()
  response.writeHead(206, { 'content-length': end - start + 1, 'content-range': `bytes ${start}-${end}/${size}` })
  return pipeline(createReadStream(filePath, { start, end }), response)
}

/**
 * Serves the part of the S3 protocol that the production MediaStore uses, from a local directory.
 *
 * @param {object} options
 * @param {(key: string) => Promise<Uint8Array | null>} [options.buildMissingObject] Supplies an object on its first GET.
 */
export async function startMediaStoreServer ({ directory, port, buildMissingObject = async () => null }) {
  const store = createDiskMediaStore(directory)

  async function sendObject ({ key, request, response }) {
    const filePath = store.getFilePath(key)
    if (!existsSync(filePath)) {
      const bytes = await buildMissingObject(key)
      if (bytes === null) return response.writeHead(404).end()
      await store.put(key, bytes)
    }
    return sendFile({ filePath, request, response })
  }

  async function handleRequest (request, response) {
    response.setHeaders(CORS_HEADERS)
    if (request.method === 'OPTIONS') return response.writeHead(204).end()

    const url = new URL(request.url, `http://${request.headers.host}`)
    if (!await hasValidSignature({ request, url })) return response.writeHead(403).end()

    const key = decodeURIComponent(url.pathname).slice(`/${DEV_CREDENTIALS.bucket}/`.length)
    if (key === '') return sendListing({ store, searchParams: url.searchParams, response })
    if (request.method === 'GET') return sendObject({ key, request, response })
    if (request.method === 'PUT') return store.put(key, request).then(() => response.writeHead(200).end())
    if (request.method === 'DELETE') return store.delete(key).then(() => response.writeHead(204).end())
    return response.writeHead(405).end()
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => {
      if (response.headersSent) response.destroy()
      else response.writeHead(500).end(error.message)
    })
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')

  async function close () {
    server.close()
    server.closeAllConnections()
    await once(server, 'close')
  }

  return { port: server.address().port, close }
}

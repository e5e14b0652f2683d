import http from 'node:http'
import path from 'node:path'
import express from 'express'
import { createProxyMiddleware } from 'http-proxy-middleware'
import { HOST, PROJECT_ID, ports, urls } from './addresses.js'
import { rootDirectory } from './directories.js'
import { listen } from './listen.js'

const STATIC_DIRECTORIES = ['build', 'dev', 'modules', 'packages']
const METRO_PATH_PATTERN = /\.(bundle|map)$|^\/(assets|hot|message|symbolicate|_expo)\b/

/** Serves the preview page, and passes bundles, assets and hot reloading on to Metro. */
export async function startAppServer ({ mailSink }) {
  const app = express()
  const metroProxy = createProxyMiddleware({ target: urls.metro, pathFilter: (pathname) => METRO_PATH_PATTERN.test(pathname) })

  for (const directory of STATIC_DIRECTORIES) {
    app.use(`/files/${directory}`, express.static(path.join(rootDirectory, directory), { fallthrough: false }))
  }
  app.use(metroProxy)

  app.get('/dev-api/addresses', (request, response) => {
    response.json({ projectId: PROJECT_ID, host: HOST, ports })
  })

  app.get('/dev-api/mail', async (request, response) => {
    const recipient = request.query.to?.toLowerCase()
    const messages = await mailSink.listMessages()
    response.json(messages.filter(({ to }) => !recipient || to.toLowerCase() === recipient))
  })

  // Any other path is a link that launches the app.
  app.get('/{*path}', (request, response) => {
    response.sendFile('dev/browser/page/index.html', { root: rootDirectory })
  })

  const server = http.createServer(app).on('upgrade', metroProxy.upgrade)
  return { stop: await listen(server, ports.app) }
}

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { parseEnv } from 'node:util'
import { checkServerEnvironment, readServerConfig } from '#functions/server-config.js'

const environment = {
  ...parseEnv(readFileSync('functions/.env.example', 'utf8')),
  APPLE_ROOT_CERTIFICATE: 'AAAA',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:01, BB:02',
  MEDIA_STORE_SECRET_ACCESS_KEY: 'example-secret',
  SMTP_URL: 'smtps://user:password@mail.example.test'
}

test('the completed example settings are accepted', () => {
  assert.doesNotThrow(() => checkServerEnvironment(environment))
})

test('a missing secret is named', () => {
  assert.throws(() => checkServerEnvironment({ ...environment, SMTP_URL: undefined }), /SMTP_URL is not set/)
})

test('a media store without TLS is refused', () => {
  const insecureEnvironment = { ...environment, MEDIA_STORE_ENDPOINT: 'http://media.example.test' }

  assert.throws(() => checkServerEnvironment(insecureEnvironment), /MEDIA_STORE_ENDPOINT is invalid/)
})

test('the Apple app id joins the team id and the bundle id', () => {
  assert.equal(readServerConfig(environment).appleAppId, '0000000000.com.roomtone.app')
})

test('a list setting is split at commas', () => {
  assert.deepEqual(readServerConfig(environment).androidCertificateFingerprints, ['AA:01', 'BB:02'])
})

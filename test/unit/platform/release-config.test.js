import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { parseEnv } from 'node:util'
import { parseReleaseConfig } from '#services/release-config.js'

const exampleSettings = parseEnv(readFileSync('.env.example', 'utf8'))

test('the example settings give the Firebase options', () => {
  const { firebase } = parseReleaseConfig(exampleSettings)

  assert.deepEqual(firebase, { apiKey: 'example-api-key', projectId: 'example-project', appId: '1:000000000000:web:0000000000000000' })
})

test('a missing Firebase setting is named', () => {
  const settings = { ...exampleSettings, EXPO_PUBLIC_FIREBASE_PROJECT_ID: undefined }

  assert.throws(() => parseReleaseConfig(settings), /EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set/)
})

test('an empty setting counts as missing', () => {
  const settings = { ...exampleSettings, EXPO_PUBLIC_FIREBASE_API_KEY: '' }

  assert.throws(() => parseReleaseConfig(settings), /EXPO_PUBLIC_FIREBASE_API_KEY is not set/)
})

test('a link host with a scheme is refused', () => {
  const settings = { ...exampleSettings, EXPO_PUBLIC_LINK_HOST: 'https://links.example.com' }

  assert.throws(() => parseReleaseConfig(settings), /EXPO_PUBLIC_LINK_HOST is invalid/)
})

test('ICE servers default to none', () => {
  assert.deepEqual(parseReleaseConfig(exampleSettings).iceServers, [])
})

test('ICE servers are read as JSON', () => {
  const iceServers = [{ urls: 'turn:turn.example.test', username: 'app', credential: 'example' }]

  const config = parseReleaseConfig({ ...exampleSettings, EXPO_PUBLIC_ICE_SERVERS: JSON.stringify(iceServers) })

  assert.deepEqual(config.iceServers, iceServers)
})

test('ICE servers that are not JSON are refused', () => {
  const settings = { ...exampleSettings, EXPO_PUBLIC_ICE_SERVERS: 'stun:stun.example.test' }

  assert.throws(() => parseReleaseConfig(settings), /EXPO_PUBLIC_ICE_SERVERS is invalid/)
})

test('the release entry point passes on every example setting', () => {
  const entrySource = readFileSync('index.js', 'utf8')

  const omittedNames = Object.keys(exampleSettings).filter((name) => !entrySource.includes(`${name}: process.env.${name}`))

  assert.deepEqual(omittedNames, [])
})

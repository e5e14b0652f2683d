import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { createPreviewPlayer } from '#services/audio-player.js'

const URI = 'file:///caches/loop.flac'
const FINAL_STATUS = { currentTime: 2, duration: 2, didJustFinish: true, error: null }

function createPlayer () {
  const nativePlayer = {
    addListener: mock.fn(() => ({ remove () {} })),
    play: mock.fn(),
    pause () {},
    remove () {},
    release () {}
  }
  const nativeAudio = { createAudioPlayer: () => nativePlayer, setAudioModeAsync: async () => {} }
  return {
    nativePlayer,
    player: createPreviewPlayer({ nativeAudio, platform: 'android' }),
    emitStatus: (status) => nativePlayer.addListener.mock.calls[0].arguments[1](status)
  }
}

test('a preview that plays to its end calls onFinish', async () => {
  const { player, emitStatus } = createPlayer()
  const onFinish = mock.fn()
  const playback = player.play({ uri: URI, onFinish })

  emitStatus(FINAL_STATUS)
  await playback

  assert.equal(onFinish.mock.callCount(), 1)
})

test('a preview that cannot be loaded rejects', async () => {
  const { player, emitStatus } = createPlayer()
  const playback = player.play({ uri: URI })

  emitStatus({ error: 'Source error' })

  await assert.rejects(playback, /Source error/)
})

test('a preview starts once the audio mode is set', async () => {
  const { player, nativePlayer } = createPlayer()

  player.play({ uri: URI })
  await setImmediate()

  assert.equal(nativePlayer.play.mock.callCount(), 1)
})

test('a preview that is stopped at once never starts', async () => {
  const { player, nativePlayer } = createPlayer()

  player.play({ uri: URI })
  player.stop()
  await setImmediate()

  assert.equal(nativePlayer.play.mock.callCount(), 0)
})

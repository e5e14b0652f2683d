import { useEffect, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useDispatch } from 'react-redux'
import { convertDbToGain } from '@roomtone/domain/decibels.js'

import { waitForDuration } from '#core/lifecycle/delay.js'
import { requestMicrophonePermission } from '#core/recording/input-thunks.js'
import { useServices } from '#views/hooks/use-services.js'

const TEST_DURATION_MS = 4000
const METER_INTERVAL_MS = 50
const QUIET_PEAK_DB = -45
const LOUD_PEAK_DB = -1

function classifyPeak (peakDb) {
  if (peakDb < QUIET_PEAK_DB) return 'quiet'
  return peakDb > LOUD_PEAK_DB ? 'loud' : 'good'
}

/** Resolves with `{ uri, verdict }`, or with null once `signal` is aborted. */
async function recordSample ({ microphoneTest, clock }, { signal, onProgress }) {
  await microphoneTest.start()
  const startTimeMs = clock.getTimeMs()
  let peakDb = -Infinity
  while (!signal.aborted && clock.getTimeMs() - startTimeMs < TEST_DURATION_MS) {
    await waitForDuration(clock, METER_INTERVAL_MS)
    const levelDb = microphoneTest.getLevelDb()
    peakDb = Math.max(peakDb, levelDb)
    onProgress({ level: convertDbToGain(levelDb), ratio: Math.min(1, (clock.getTimeMs() - startTimeMs) / TEST_DURATION_MS) })
  }
  const { uri } = await microphoneTest.stop()
  return signal.aborted ? null : { uri, verdict: classifyPeak(peakDb) }
}

/** `phase` is 'idle', 'recording', 'playing', 'finished' or 'failed'. */
export function useMicrophoneTest () {
  const dispatch = useDispatch()
  const services = useServices()
  const level = useSharedValue(0)
  const [test, setTest] = useState({ phase: 'idle' })
  const [ratio, setRatio] = useState(0)
  const { phase, uri } = test

  useEffect(() => {
    if (phase !== 'recording') return
    const controller = new AbortController()
    function onProgress (progress) {
      level.set(progress.level)
      setRatio(progress.ratio)
    }
    recordSample(services, { signal: controller.signal, onProgress })
      .then((sample) => sample && setTest({ ...sample, phase: 'playing' }))
      .catch(() => setTest({ phase: 'failed' }))
      .finally(() => level.set(0))
    return () => controller.abort()
  }, [phase, services, level])

  useEffect(() => {
    if (phase !== 'playing') return
    const onProgress = ({ positionMs }) => setRatio(Math.min(1, positionMs / TEST_DURATION_MS))
    const onFinish = () => setTest((current) => ({ ...current, phase: 'finished' }))
    services.audioPlayer.play({ uri, onProgress, onFinish }).catch(() => setTest({ phase: 'failed' }))
    return () => services.audioPlayer.stop()
  }, [phase, uri, services])

  async function startTest () {
    if (await dispatch(requestMicrophonePermission())) setTest({ phase: 'recording' })
  }

  return { ...test, level, ratio, startTest, replaySample: () => setTest({ ...test, phase: 'playing' }) }
}

import { idSchema } from '@roomtone/domain/entities.js'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { z } from 'zod'

import { defineUserAction } from '#functions/common/define-callable.js'

import { createGroupRecording, joinGroupRecording, startGroupCountdown, stopGroupRecording } from './group-recordings.js'

const recordingFields = { projectId: idSchema, recordingId: idSchema }
const positionSchema = z.int().min(0).max(MAX_PROJECT_LENGTH_MS - 1)

function getServerTime ({ clock }) {
  return { serverTimeMs: clock.getTimeMs() }
}

export function createGroupRecordingFunctions (dependencies) {
  return {
    getServerTime: defineUserAction(dependencies, getServerTime, {}),
    createGroupRecording: defineUserAction(dependencies, createGroupRecording, { projectId: idSchema, positionMs: positionSchema }),
    joinGroupRecording: defineUserAction(dependencies, joinGroupRecording, recordingFields),
    startGroupCountdown: defineUserAction(dependencies, startGroupCountdown, recordingFields),
    stopGroupRecording: defineUserAction(dependencies, stopGroupRecording, { ...recordingFields, onlyIfAlone: z.boolean().optional() })
  }
}

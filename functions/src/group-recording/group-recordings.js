import { COUNTDOWN_MS, isGroupRecordingActive } from '@roomtone/domain/group-recording.js'

import { requireMember } from '#functions/common/membership.js'
import { getProjectReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'

function getRecordings (firestore, projectId) {
  return getProjectReference(firestore, projectId).collection('groupRecordings')
}

/** Returns the project's active recording if it has one, so that two people who start at once share it. */
export async function createGroupRecording ({ firestore, clock }, { projectId, positionMs, userId }) {
  await requireMember(firestore, { projectId, userId })
  const recordings = getRecordings(firestore, projectId)
  return firestore.runTransaction(async (transaction) => {
    const { docs: [latest] } = await transaction.get(recordings.orderBy('createdAt', 'desc').limit(1))
    const createdAt = clock.getTimeMs()
    if (isGroupRecordingActive(latest?.data(), createdAt)) return latest.data()

    const reference = recordings.doc()
    const recording = { id: reference.id, starterId: userId, positionMs, createdAt, startsAt: null, stoppedAt: null }
    transaction.create(reference, recording)
    return recording
  })
}

// Any member may start the countdown or stop, so a recording never depends on its starter's phone.
async function updateRecording ({ firestore, clock }, { projectId, recordingId, userId }, getChanges) {
  await requireMember(firestore, { projectId, userId })
  const reference = getRecordings(firestore, projectId).doc(recordingId)
  return firestore.runTransaction(async (transaction) => {
    const recording = (await transaction.get(reference)).data()
    if (!recording) throw createRefusal('not-found', 'notFound', `Group recording ${recordingId} does not exist`)
    const updatedRecording = { ...recording, ...getChanges(recording, clock.getTimeMs()) }
    transaction.set(reference, updatedRecording)
    return updatedRecording
  })
}

export function startGroupCountdown (dependencies, request) {
  return updateRecording(dependencies, request, (recording, timeMs) => {
    if (!isGroupRecordingActive(recording, timeMs)) {
      throw createRefusal('failed-precondition', 'recordingEnded', `Group recording ${recording.id} has ended`)
    }
    return { startsAt: recording.startsAt ?? timeMs + COUNTDOWN_MS }
  })
}

export function stopGroupRecording (dependencies, request) {
  return updateRecording(dependencies, request, (recording, timeMs) => ({ stoppedAt: recording.stoppedAt ?? timeMs }))
}

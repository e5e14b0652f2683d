import { COUNTDOWN_MS, MAX_PARTICIPANT_COUNT, isGroupRecordingActive, isParticipantPresent } from '@roomtone/domain/group-recording.js'
import { FieldValue } from 'firebase-admin/firestore'

import { checkMember, requireMember } from '#functions/common/membership.js'
import { getMembershipReference, getProjectReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'

function getRecordings (firestore, projectId) {
  return getProjectReference(firestore, projectId).collection('groupRecordings')
}

function getParticipants (firestore, projectId) {
  return getProjectReference(firestore, projectId).collection('groupParticipants')
}

async function readOtherParticipants (transaction, firestore, { projectId, recordingId, userId }) {
  const { docs } = await transaction.get(getParticipants(firestore, projectId).where('recordingId', '==', recordingId))
  return docs.filter(({ id }) => id !== userId)
}

async function readRecording (transaction, reference) {
  const snapshot = await transaction.get(reference)
  if (!snapshot.exists) throw createRefusal('not-found', 'notFound', `Group recording ${reference.id} does not exist`)
  return snapshot.data()
}

function checkActive (recording, timeMs) {
  if (!isGroupRecordingActive(recording, timeMs)) {
    throw createRefusal('failed-precondition', 'recordingEnded', `Group recording ${recording.id} has ended`)
  }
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

/** Creates the caller's participant document. The rules let a member only update it, so a recording has at most six. */
export function joinGroupRecording ({ firestore, clock }, { projectId, recordingId, userId }) {
  return firestore.runTransaction(async (transaction) => {
    checkMember(await transaction.get(getMembershipReference(firestore, { projectId, userId })))
    checkActive(await readRecording(transaction, getRecordings(firestore, projectId).doc(recordingId)), clock.getTimeMs())
    const others = await readOtherParticipants(transaction, firestore, { projectId, recordingId, userId })
    if (others.length >= MAX_PARTICIPANT_COUNT) {
      const absentParticipant = others.find((participant) => !isParticipantPresent(participant.data()))
      if (!absentParticipant) {
        throw createRefusal('resource-exhausted', 'recordingFull', `A group recording has at most ${MAX_PARTICIPANT_COUNT} participants`)
      }
      transaction.delete(absentParticipant.ref)
    }
    const participant = { recordingId, state: 'ready', assetId: null, trackId: null, isMuted: false }
    transaction.set(getParticipants(firestore, projectId).doc(userId), { ...participant, updatedAt: FieldValue.serverTimestamp() })
  })
}

// Any member may start the countdown or stop, so a recording never depends on its starter's phone.
async function updateRecording ({ firestore, clock }, { projectId, recordingId, userId }, getChanges) {
  await requireMember(firestore, { projectId, userId })
  const reference = getRecordings(firestore, projectId).doc(recordingId)
  return firestore.runTransaction(async (transaction) => {
    const recording = await readRecording(transaction, reference)
    const updatedRecording = { ...recording, ...await getChanges(recording, clock.getTimeMs(), transaction) }
    transaction.set(reference, updatedRecording)
    return updatedRecording
  })
}

export function startGroupCountdown (dependencies, request) {
  return updateRecording(dependencies, request, (recording, timeMs) => {
    checkActive(recording, timeMs)
    return { startsAt: recording.startsAt ?? timeMs + COUNTDOWN_MS }
  })
}

/** With `onlyIfAlone`, the recording continues if anyone but the caller is in it. */
export function stopGroupRecording (dependencies, request) {
  return updateRecording(dependencies, request, async (recording, timeMs, transaction) => {
    const others = request.onlyIfAlone ? await readOtherParticipants(transaction, dependencies.firestore, request) : []
    if (others.some((participant) => isParticipantPresent(participant.data()))) return {}
    return { stoppedAt: recording.stoppedAt ?? timeMs }
  })
}

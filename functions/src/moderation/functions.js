import { idSchema } from '@roomtone/domain/entities.js'
import { logger } from 'firebase-functions'
import { z } from 'zod'

import { defineCallable } from '#functions/common/define-callable.js'
import { requireMember } from '#functions/common/membership.js'
import { createRefusal } from '#functions/common/refusal.js'

const reportSchema = z.object({ projectId: idSchema, messageId: idSchema })

export function createModerationFunctions (dependencies) {
  const { firestore, clock } = dependencies

  // The text is copied from the stored message, so a reporter cannot invent it.
  async function reportMessage ({ data: { projectId, messageId }, userId }) {
    await requireMember(firestore, { projectId, userId })
    const message = await firestore.doc(`projects/${projectId}/messages/${messageId}`).get()
    if (!message.exists) throw createRefusal('not-found', 'unknownMessage', `messageId ${messageId} does not exist`)

    const reportReference = firestore.doc(`reports/${projectId}.${messageId}.${userId}`)
    const { senderId, text } = message.data()
    await reportReference.set({ reporterId: userId, senderId, projectId, messageId, text, createdAt: clock.getTimeMs() })
    logger.warn('Chat message reported', { reportPath: reportReference.path })
    return {}
  }

  return { reportMessage: defineCallable(dependencies, { schema: reportSchema }, reportMessage) }
}

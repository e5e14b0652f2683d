import { MONTHLY_PRODUCT_ID } from '@roomtone/domain/subscription.js'
import { DAY_MS } from '@roomtone/domain/limits.js'
import { getVoiceTrackId } from '@roomtone/domain/templates.js'

import { adminFirestore, submitTestOperations } from '#test/integration/emulator-client.js'

import { expect } from './fixtures.js'
import { createStudioProject } from './studio-project.js'
import { getButton } from './navigation.js'
import { openStudio } from './timeline.js'

const RECORDING_SECONDS = 25
const VOICE_ASSETS = [{ id: 'voice', durationSeconds: RECORDING_SECONDS }]

function createClipOperation (fields) {
  return { type: 'addClip', clip: { name: 'Take 1', assetId: 'voice', startMs: 0, lengthMs: 1000 * RECORDING_SECONDS, ...fields } }
}

async function openSheet (openDevice, { owner, title }, toolName) {
  const page = await openDevice({ user: owner, hasTouch: true })
  await openStudio(page, title)
  await getButton(page, toolName).click()
  const sheet = page.getByRole('dialog')
  await expect(sheet).toBeVisible()
  // A trial click waits until the sheet has stopped sliding in.
  await sheet.getByRole('button', { name: 'Close' }).click({ trial: true })
  return page
}

export function setSubscriptionStatus (userId, status) {
  const expiresAt = Date.now() + (status === 'expired' ? -DAY_MS : DAY_MS)
  return adminFirestore.doc(`subscriptions/${userId}`).set({ userId, productId: MONTHLY_PRODUCT_ID, status, expiresAt, store: 'apple' })
}

/** Opens the Effects sheet of a song whose one track has a recording and `effects`. */
export async function openEffectsSheet (openDevice, effects, { isSubscriber = false, trackName = 'Vocals' } = {}) {
  const project = await createStudioProject({ assets: VOICE_ASSETS })
  if (isSubscriber) await setSubscriptionStatus(project.owner.uid, 'active')
  await submitTestOperations(project.owner, project.projectId, [
    createClipOperation({ id: 'take', trackId: 'vocals' }),
    { type: 'updateTrack', trackId: 'vocals', fields: { name: trackName } },
    { type: 'replaceEffects', trackId: 'vocals', effects: effects.map((effect, index) => ({ id: `effect-${index}`, ...effect })) }
  ])
  return { ...project, page: await openSheet(openDevice, project, 'Effects') }
}

/** Opens the Clean up sheet of an episode whose clip `guest` is 8 dB below its clip `host`. */
export async function openCleanUpSheet (openDevice, { guestName = 'Test Guest' } = {}) {
  const project = await createStudioProject({
    type: 'podcast',
    assets: VOICE_ASSETS,
    createOperations: (owner) => [
      { type: 'addTrack', track: { id: 'guest', kind: 'audio', name: guestName } },
      createClipOperation({ id: 'host', trackId: getVoiceTrackId(owner.uid) }),
      createClipOperation({ id: 'guest', trackId: 'guest', gainDb: -8 })
    ]
  })
  return { ...project, page: await openSheet(openDevice, project, 'Clean up') }
}

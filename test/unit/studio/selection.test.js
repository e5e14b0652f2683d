import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectSelectedTrackId } from '#core/studio/selectors.js'
import { buildProject, buildTrack } from '#test/builders.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { startSession } from '#test/fakes/start-session.js'
import { openProjectState } from '#test/support/open-project-state.js'

async function getInitialTrackId (secondParticipantId) {
  const { store } = await startSession()
  const tracks = [buildTrack({ id: 'first', order: 0 }), buildTrack({ id: 'second', order: 1, participantId: secondParticipantId })]
  store.dispatch(openProjectState(buildProject({ tracks })))
  return selectSelectedTrackId(store.getState())
}

test('a project opens with the user’s own voice track selected', async () => {
  assert.equal(await getInitialTrackId(TEST_USER.uid), 'second')
})

test('without a voice track of the user, the first track is selected', async () => {
  assert.equal(await getInitialTrackId('user-2'), 'first')
})

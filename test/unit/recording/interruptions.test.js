import assert from 'node:assert/strict'
import { test } from 'node:test'

import { openProject } from '#core/project/thunks.js'
import { createProject } from '#core/projects/thunks.js'
import { getRecoveredDirectory, getTakeDirectory } from '#core/recording/directories.js'
import { placeRecoveredTake } from '#core/recording/recovered-thunks.js'
import { selectRecoveredTakes } from '#core/recording/selectors.js'
import { toggleRecording } from '#core/recording/thunks.js'
import { loseAccess } from '#core/sync/thunks.js'
import { selectUpload } from '#core/uploads/selectors.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'

import { openStudio } from './support/phone.js'

const CLIP = { location: 'project', isUploading: true, hasAudio: true }
const RECOVERED_TAKE = { location: 'recovered', hasAudio: true }

const removeUser = ({ projectId }) => loseAccess({ projectId, reason: 'removed' })

function createRejectingBackend () {
  const rejectOperation = ({ sequenceNumber }) => ({ sequenceNumber, reason: 'clipLimit' })
  return createFakeBackend({
    functions: {
      createProject: () => ({}),
      submitOperations: ({ operations }) => ({ version: 0, rejections: operations.map(rejectOperation) })
    }
  })
}

async function startTake (backend) {
  const phone = await openStudio({ backend })
  await phone.act(toggleRecording())
  await phone.advance(300)
  return phone
}

const hasAudio = (phone, getDirectory) => phone.disk.listPaths().includes(`${phone.dispatch(getDirectory)}/0.flac`)

function describeClips (phone) {
  return phone.listClips().map(({ assetId }) => ({
    location: 'project',
    isUploading: phone.select(selectUpload, assetId)?.frameCount > 0,
    hasAudio: hasAudio(phone, getTakeDirectory(assetId))
  }))
}

function describeRecoveredTakes (phone) {
  return phone.select(selectRecoveredTakes).map(({ id }) => ({ location: 'recovered', hasAudio: hasAudio(phone, getRecoveredDirectory(id)) }))
}

/**
 * Runs `action` once for each call that it makes to storage or the file system, and interrupts it at that call.
 *
 * @param {() => Promise<{ phone: object, action: Function, verify: (message: string) => Promise<void> }>} setUp
 */
async function interruptAtEachCall (type, setUp) {
  for (let callIndex = 0; ; callIndex++) {
    const { phone, action, verify } = await setUp()
    phone.interrupter.schedule({ type, callIndex, dispatch: phone.dispatch })
    await phone.act(action)
    await verify(`after a ${type} at call ${callIndex}`)
    if (!phone.interrupter.hasInterrupted()) return
  }
}

for (const type of ['kill', 'sign-out']) {
  test(`a ${type} at any step of saving a take leaves one clip`, () => interruptAtEachCall(type, async () => {
    const phone = await startTake()

    async function verify (message) {
      const nextPhone = await phone.relaunch()
      await nextPhone.act(openProject(phone.projectId))
      assert.deepEqual([...describeClips(nextPhone), ...describeRecoveredTakes(nextPhone)], [CLIP], message)
    }

    return { phone, action: toggleRecording(), verify }
  }))

  test(`a ${type} at any step of a take's rejection leaves one recovered take`, () => interruptAtEachCall(type, async () => {
    const phone = await startTake(createRejectingBackend())

    async function verify (message) {
      const nextPhone = await phone.relaunch({ backend: createRejectingBackend() })
      assert.deepEqual(describeRecoveredTakes(nextPhone), [RECOVERED_TAKE], message)
    }

    return { phone, action: toggleRecording(), verify }
  }))

  test(`a ${type} at any step of a removal during a take leaves one recovered take`, () => interruptAtEachCall(type, async () => {
    const phone = await startTake()

    async function verify (message) {
      const nextPhone = await phone.relaunch()
      await nextPhone.act(removeUser(phone))
      assert.deepEqual(describeRecoveredTakes(nextPhone), [RECOVERED_TAKE], message)
    }

    return { phone, action: removeUser(phone), verify }
  }))

  test(`a ${type} at any step of placing a recovered take leaves it in one location`, () => interruptAtEachCall(type, async () => {
    const phone = await startTake()
    await phone.act(removeUser(phone))
    const projectId = phone.dispatch(createProject({ type: 'music', title: 'Other' }))
    await phone.act(openProject(projectId))

    async function verify (message) {
      const nextPhone = await phone.relaunch()
      await nextPhone.act(openProject(projectId))
      const clips = describeClips(nextPhone)
      assert.deepEqual([...clips, ...describeRecoveredTakes(nextPhone)], [clips.length > 0 ? CLIP : RECOVERED_TAKE], message)
    }

    return { phone, action: placeRecoveredTake(phone.select(selectRecoveredTakes)[0], { id: projectId, title: 'Other' }), verify }
  }))
}

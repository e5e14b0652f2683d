import { addTestMember, createTestProject, createTestUser } from '#test/integration/emulator-client.js'

/** Creates the project "Demo" with an owner, and a guest who is not yet a member. */
export async function createProjectAndGuest () {
  const [owner, guest] = await Promise.all([createTestUser({ displayName: 'Test Host' }), createTestUser({ displayName: 'Test Guest' })])
  return { owner, guest, projectId: await createTestProject(owner, { title: 'Demo' }) }
}

/** Creates the project "Demo" with an owner, and a guest who is an editor. */
export async function createSharedProject () {
  const { owner, guest, projectId } = await createProjectAndGuest()
  await addTestMember(owner, projectId, guest)
  return { owner, guest, projectId }
}

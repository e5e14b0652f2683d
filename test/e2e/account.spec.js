import { randomUUID } from 'node:crypto'

import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { expect, test } from './support/fixtures.js'
import { getButton, getField, openProjectRow, openTab, submitNewProject, submitSignIn, submitSignUp } from './support/navigation.js'
import { createSharedProject } from './support/shared-project.js'
import { createStudioProject } from './support/studio-project.js'
import { createUser } from './support/users.js'

const getEmptyState = (page) => page.getByText('No projects yet – start one')

test('the pages before sign-in have no accessibility violations', async ({ openDevice }) => {
  const page = await openDevice()
  await expect(getButton(page, 'Sign in')).toBeVisible()
  await expectNoAccessibilityViolations(page)
  await page.getByRole('link', { name: 'Forgot your password?' }).click()
  await expect(getButton(page, 'Send reset link')).toBeVisible()
  await expectNoAccessibilityViolations(page)
  await getButton(page, 'Back to sign in').click()
  await getButton(page, 'Create an account').click()
  await expect(getField(page, 'Name')).toBeVisible()
  await expectNoAccessibilityViolations(page)
})

test('signing up opens the empty project list', async ({ openDevice }) => {
  const page = await openDevice()

  await submitSignUp(page, { displayName: 'Test Host', email: `user-${randomUUID()}@example.test`, password: 'test-password' })

  await expect(getEmptyState(page)).toBeVisible()
  await expectNoAccessibilityViolations(page)
})

test('the dialogs of the project list have no accessibility violations', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser() })

  for (const [openLabel, closeLabel] of [['Join a project', 'Cancel'], ['New', 'Close']]) {
    await getButton(page, openLabel).click()
    await expect(page.getByRole('dialog')).toBeVisible()
    await expectNoAccessibilityViolations(page)
    await getButton(page, closeLabel).click()
  }
})

test('a first project opens in the Studio and appears in the list', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser() })
  await expect(getEmptyState(page)).toBeVisible()

  await submitNewProject(page, { title: 'Demo', tempoBpm: 100 })

  await expect(page.getByText('Saved', { exact: true })).toBeVisible()
  await expectNoAccessibilityViolations(page)
  await getButton(page, 'Back to projects').click()
  await expect(getButton(page, 'Demo')).toContainText('Music · 100 bpm')
  await expectNoAccessibilityViolations(page)
})

test('deleting the account ends its sign-in and its projects', async ({ openDevice }) => {
  const { owner, guest } = await createSharedProject()
  const guestPage = await openDevice({ user: guest })
  await expect(getButton(guestPage, 'Demo')).toBeVisible()
  const page = await openDevice({ user: owner })
  await openTab(page, 'Settings')
  await expectNoAccessibilityViolations(page)
  await page.getByRole('button', { name: 'Delete account' }).click()
  await getField(page, 'Type DELETE to confirm').fill('DELETE')
  await expectNoAccessibilityViolations(page)

  await getButton(page, 'Delete my account').click()

  await submitSignIn(page, owner)
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible()
  await expect(getEmptyState(guestPage)).toBeVisible()
})

test('a deleted project leaves the list', async ({ openDevice }) => {
  const { owner } = await createStudioProject()
  const page = await openDevice({ user: owner })
  await getButton(page, 'Options for Demo').click()
  await expectNoAccessibilityViolations(page)

  await page.getByRole('button', { name: 'Delete project' }).click()
  await getButton(page, 'Delete').click()

  await expect(getEmptyState(page)).toBeVisible()
})

test('a project that is restored from Recently deleted opens again', async ({ openDevice }) => {
  const { owner, projectId } = await createStudioProject()
  await owner.backend.callFunction('deleteProject', { projectId })
  const page = await openDevice({ user: owner })
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: 'Recently deleted' }).click()
  await expectNoAccessibilityViolations(page)

  await getButton(page, 'Restore Demo').click()

  await getButton(page, 'Back').click()
  await openTab(page, 'Projects')
  await openProjectRow(page, 'Demo')
  await expect(page.getByText('Saved', { exact: true })).toBeVisible()
})

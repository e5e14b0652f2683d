import { randomUUID } from 'node:crypto'

import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { expect, test } from './support/fixtures.js'
import { getButton, getField, openProjectRow, openTab, submitNewProject, submitSignIn, submitSignUp } from './support/navigation.js'
import { createSharedProject } from './support/shared-project.js'

test('a new user creates a project from the empty state', async ({ openDevice }) => {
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
  await getButton(page, 'I have an account').click()
  await submitSignUp(page, { displayName: 'Test Host', email: `user-${randomUUID()}@example.test`, password: 'test-password' })
  await expect(page.getByText('No projects yet – start one')).toBeVisible()
  await expectNoAccessibilityViolations(page)
  for (const [openLabel, closeLabel] of [['Join a project', 'Cancel'], ['New', 'Close']]) {
    await getButton(page, openLabel).click()
    await expect(page.getByRole('dialog')).toBeVisible()
    await expectNoAccessibilityViolations(page)
    await getButton(page, closeLabel).click()
  }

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
  await expect(guestPage.getByText('No projects yet – start one')).toBeVisible()
})

test('a deleted project is restored from Recently deleted', async ({ openDevice }) => {
  const { owner } = await createSharedProject()
  const page = await openDevice({ user: owner })
  await getButton(page, 'Options for Demo').click()
  await expectNoAccessibilityViolations(page)
  await page.getByRole('button', { name: 'Delete project' }).click()
  await getButton(page, 'Delete').click()
  await expect(page.getByText('No projects yet – start one')).toBeVisible()
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: 'Recently deleted' }).click()
  await expectNoAccessibilityViolations(page)

  await getButton(page, 'Restore Demo').click()

  await getButton(page, 'Back').click()
  await openTab(page, 'Projects')
  await openProjectRow(page, 'Demo')
  await expect(page.getByText('Saved', { exact: true })).toBeVisible()
})

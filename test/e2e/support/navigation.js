import { expect } from '@playwright/test'

// The benchmarks run without Playwright's configuration, and its default is too short for a cold function.
const OPEN_TIMEOUT_MS = 20000

export const getButton = (page, name) => page.getByRole('button', { name, exact: true })

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true })

export const openTab = (page, name) => page.getByRole('tab', { name }).click()

export async function openProjectRow (page, title) {
  await getButton(page, title).click()
  await expect(getButton(page, 'Export')).toBeEnabled({ timeout: OPEN_TIMEOUT_MS })
}

export async function submitSignIn (page, { email, password }) {
  await getField(page, 'E-mail').fill(email)
  await getField(page, 'Password').fill(password)
  await getButton(page, 'Sign in').click()
}

export async function submitSignUp (page, { displayName, email, password }) {
  await getButton(page, 'Create an account').click()
  await getField(page, 'Name').fill(displayName)
  await getField(page, 'E-mail').fill(email)
  await getField(page, 'Password').fill(password)
  await getButton(page, 'Create account').click()
}

export const openChat = (page) => page.getByRole('button', { name: /^Chat/ }).click()

export async function sendChatMessage (page, text) {
  await getField(page, 'Message').fill(text)
  await getButton(page, 'Send').click()
}

export async function submitNewProject (page, { title, tempoBpm }) {
  await getButton(page, 'New').click()
  await page.getByRole('radio', { name: 'Music Beats' }).click()
  await getField(page, 'Title').fill(title)
  await getField(page, 'Tempo').fill(String(tempoBpm))
  await getButton(page, 'Open studio').click()
}

import { expect } from '@playwright/test'
import { urls } from '#dev/stack/addresses.js'

async function findMail ({ to, subject }) {
  const response = await fetch(`${urls.app}/dev-api/mail?${new URLSearchParams({ to })}`)
  const messages = await response.json()
  return messages.find((message) => subject.test(message.subject))
}

export async function waitForMail ({ to, subject = /./ }) {
  await expect.poll(() => findMail({ to, subject }), `mail to ${to} with subject ${subject}`).toBeDefined()
  return findMail({ to, subject })
}

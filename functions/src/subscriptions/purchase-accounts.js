import { randomUUID } from 'node:crypto'
import { z } from 'zod'

/** Returns the UUID that the app passes to the store to bind a purchase to `userId`. */
export async function getAccountToken (firestore, userId) {
  const accounts = firestore.collection('purchaseAccounts')
  const existing = await accounts.where('userId', '==', userId).limit(1).get()
  if (!existing.empty) return existing.docs[0].id
  const accountToken = randomUUID()
  await accounts.doc(accountToken).create({ userId })
  return accountToken
}

/** Returns the userId that `accountToken` was issued to, or null if there is none or the account is deleted. */
export async function findAccountUserId (firestore, accountToken) {
  if (!z.uuid().safeParse(accountToken).success) return null
  const account = await firestore.doc(`purchaseAccounts/${accountToken}`).get()
  return account.get('userId') ?? null
}

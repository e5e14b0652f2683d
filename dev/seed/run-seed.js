import { adminAuth } from '#dev/stack/admin.js'
import { createAccount } from './create-account.js'
import { TEST_ACCOUNTS } from './test-accounts.js'

const { notFound } = await adminAuth.getUsers(TEST_ACCOUNTS.map(({ uid }) => ({ uid })))
const missingAccounts = TEST_ACCOUNTS.filter((account) => notFound.some(({ uid }) => uid === account.uid))

await Promise.all(missingAccounts.map(createAccount))

import { seedCatalog } from '#dev/catalog/seed-catalog.js'
import { adminAuth, adminFirestore } from '#dev/stack/admin.js'
import { createAccount } from './create-account.js'
import { seedDemoProject } from './seed-demo-project.js'
import { TEST_ACCOUNTS } from './test-accounts.js'

/** Existing accounts keep their data. The demo project comes with a new host account. */
async function seedAccounts () {
  const [ownerAccount, memberAccount] = TEST_ACCOUNTS
  const { notFound } = await adminAuth.getUsers(TEST_ACCOUNTS.map(({ email }) => ({ email })))
  const missingAccounts = TEST_ACCOUNTS.filter((account) => notFound.some(({ email }) => email === account.email))

  await Promise.all(missingAccounts.map(createAccount))
  if (missingAccounts.includes(ownerAccount)) await seedDemoProject({ ownerAccount, memberAccount })
}

await Promise.all([seedAccounts(), seedCatalog({ firestore: adminFirestore })])

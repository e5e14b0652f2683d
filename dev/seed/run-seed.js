import { seedCatalog } from '#dev/catalog/seed-catalog.js'
import { adminAuth, adminFirestore } from '#dev/stack/admin.js'
import { createAccount } from './create-account.js'
import { seedDemoProject } from './seed-demo-project.js'
import { TEST_ACCOUNTS } from './test-accounts.js'

async function findOrCreateAccount (account) {
  const { users: [existingUser] } = await adminAuth.getUsers([{ email: account.email }])
  return existingUser ? { ...account, uid: existingUser.uid } : createAccount(account)
}

/** Adds only what is missing, so that the data of earlier runs stays as it is. */
async function seedAccounts () {
  const [ownerAccount, memberAccount] = await Promise.all(TEST_ACCOUNTS.map(findOrCreateAccount))
  const ownedProjects = await adminFirestore.collection('projects').where('ownerId', '==', ownerAccount.uid).limit(1).get()
  if (ownedProjects.empty) await seedDemoProject({ ownerAccount, memberAccount })
}

await Promise.all([seedAccounts(), seedCatalog({ firestore: adminFirestore })])

import { createAccountsFunctions } from './accounts/functions.js'
import { createExportsFunctions } from './exports/functions.js'
import { createGroupRecordingFunctions } from './group-recording/functions.js'
import { createImportsFunctions } from './imports/functions.js'
import { createInvitesFunctions } from './invites/functions.js'
import { createMediaFunctions } from './media/functions.js'
import { createModerationFunctions } from './moderation/functions.js'
import { createProjectsFunctions } from './projects/functions.js'
import { createPurgeFunctions } from './purge/functions.js'
import { createSubscriptionsFunctions } from './subscriptions/functions.js'
import { createSyncFunctions } from './sync/functions.js'

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions (dependencies) {
  return {
    ...createAccountsFunctions(dependencies),
    ...createExportsFunctions(dependencies),
    ...createGroupRecordingFunctions(dependencies),
    ...createImportsFunctions(dependencies),
    ...createInvitesFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createModerationFunctions(dependencies),
    ...createProjectsFunctions(dependencies),
    ...createPurgeFunctions(dependencies),
    ...createSubscriptionsFunctions(dependencies),
    ...createSyncFunctions(dependencies)
  }
}

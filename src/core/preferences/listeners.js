import { persistForUser } from '#core/lifecycle/persist-for-user.js'
import { preferencesRestored, selectPreferences } from './slice.js'

export function registerPreferencesListeners (startListening) {
  persistForUser(startListening, { name: 'preferences', select: selectPreferences, restored: preferencesRestored, defaultValue: {} })
}

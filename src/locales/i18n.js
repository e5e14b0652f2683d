// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'
import { createInstance } from 'i18next'

import { english } from './english.js'

export const i18n = createInstance()

i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React renders values as text. skipOnVariables keeps "{{" and "$t(" in users' text literal.
  interpolation: { escapeValue: false, skipOnVariables: true }
})

import { parseSettings } from '@roomtone/domain/parse-settings.js'
import { z } from 'zod'

const httpsUrlSchema = z.url({ protocol: /^https$/ })

const iceServersSchema = z.string().transform((text, context) => {
  try {
    return JSON.parse(text)
  } catch (error) {
    context.addIssue(error.message)
    return z.NEVER
  }
}).pipe(z.array(z.looseObject({ urls: z.union([z.string(), z.array(z.string())]) })))

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string(),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string(),
  EXPO_PUBLIC_LINK_HOST: z.hostname(),
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrlSchema,
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
  EXPO_PUBLIC_ICE_SERVERS: iceServersSchema.default([])
})

/** Returns the `config` service of a release build. .env.example describes each setting. */
export function parseReleaseConfig (environment) {
  const settings = parseSettings(settingsSchema, environment)
  return {
    linkBaseUrl: `https://${settings.EXPO_PUBLIC_LINK_HOST}`,
    termsUrl: settings.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: settings.EXPO_PUBLIC_PRIVACY_URL,
    supportEmail: settings.EXPO_PUBLIC_SUPPORT_EMAIL,
    iceServers: settings.EXPO_PUBLIC_ICE_SERVERS,
    firebase: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID
    }
  }
}

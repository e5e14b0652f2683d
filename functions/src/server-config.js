import { parseSettings } from '@roomtone/domain/parse-settings.js'
import { z } from 'zod'

const httpsUrlSchema = z.url({ protocol: /^https$/ })

/** The settings of functions/.env. functions/.env.example describes each one. */
export const serverSettingsSchema = z.object({
  LINK_HOST: z.hostname(),
  MAIL_FROM: z.string(),
  MEDIA_STORE_ENDPOINT: httpsUrlSchema,
  MEDIA_STORE_BUCKET: z.string(),
  MEDIA_STORE_REGION: z.string(),
  MEDIA_STORE_ACCESS_KEY_ID: z.string(),
  APPLICATION_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_ENVIRONMENTS: z.string(),
  APPLE_ROOT_CERTIFICATE: z.base64(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string()
})

const secretsSchema = z.object({
  MEDIA_STORE_SECRET_ACCESS_KEY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ })
})

export const SECRET_NAMES = Object.keys(secretsSchema.shape)

export function checkServerEnvironment (environment) {
  parseSettings(serverSettingsSchema.extend(secretsSchema.shape), environment)
}

/** Tolerates missing settings, because the Firebase CLI loads the functions without any to list them. */
export function readServerConfig (environment) {
  const readText = (name) => environment[name] ?? ''
  const readList = (name) => readText(name).split(',').map((item) => item.trim())
  const applicationId = readText('APPLICATION_ID')

  return {
    linkBaseUrl: `https://${readText('LINK_HOST')}`,
    mailFrom: readText('MAIL_FROM'),
    smtpUrl: environment.SMTP_URL,
    mediaStore: {
      endpoint: readText('MEDIA_STORE_ENDPOINT'),
      bucket: readText('MEDIA_STORE_BUCKET'),
      region: readText('MEDIA_STORE_REGION'),
      accessKeyId: readText('MEDIA_STORE_ACCESS_KEY_ID'),
      secretAccessKey: readText('MEDIA_STORE_SECRET_ACCESS_KEY')
    },
    appleAppId: `${readText('APPLE_TEAM_ID')}.${applicationId}`,
    androidPackageName: applicationId,
    androidCertificateFingerprints: readList('ANDROID_CERTIFICATE_FINGERPRINTS'),
    apple: { bundleId: applicationId, environments: readList('APPLE_ENVIRONMENTS'), rootCertificate: readText('APPLE_ROOT_CERTIFICATE') },
    google: { packageName: applicationId }
  }
}

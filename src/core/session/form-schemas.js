import { z } from 'zod'

export const MAX_DISPLAY_NAME_LENGTH = 40
const MIN_PASSWORD_LENGTH = 8

// Error messages are translation keys.
const emailSchema = z.string().trim().toLowerCase().pipe(z.email('account.errors.invalidEmail'))

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'account.errors.missingPassword')
})

export const signUpSchema = z.object({
  displayName: z.string().trim().min(1, 'account.errors.missingName').max(MAX_DISPLAY_NAME_LENGTH),
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, 'account.errors.weakPassword')
})

export const emailFormSchema = z.object({ email: emailSchema })

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { useLocation, useNavigate } from 'react-router-native'

import { emailFormSchema } from '#core/session/form-schemas.js'
import { sendPasswordReset } from '#core/session/thunks.js'
import { EmailField } from '#views/components/account/email-field.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { FieldError } from '#views/components/common/field-error.js'
import { Text } from '#views/components/common/text.js'
import { useAuthForm } from '#views/hooks/use-auth-form.js'
import { AccountLayout } from '#views/layouts/account-layout.js'

export function ResetPasswordPage () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { state: locationState } = useLocation()
  const [sentEmail, setSentEmail] = useState(null)
  const { control, submitForm, getValues, isSubmitting, formErrorKey } = useAuthForm({
    schema: emailFormSchema,
    defaultValues: { email: locationState?.email ?? '' },
    async onSubmit ({ email }) {
      await dispatch(sendPasswordReset(email))
      setSentEmail(email)
    }
  })

  return (
    <AccountLayout
      tagline={t('account.resetTagline')}
      footer={(
        <Button
          variant='secondary'
          label={t('account.backToSignIn')}
          onPress={() => navigate('/sign-in', { state: { email: getValues('email') } })}
        />
      )}
    >
      <Text variant='body'>{t('account.resetInstructions')}</Text>
      <EmailField control={control} enterKeyHint='send' onSubmitEditing={submitForm} />
      {formErrorKey && <FieldError message={t(formErrorKey)} />}
      <Button label={t(sentEmail ? 'account.sendAgain' : 'account.sendResetLink')} isLoading={isSubmitting} onPress={submitForm} />
      {sentEmail && <Banner tone='success' message={t('account.resetSent', { email: sentEmail })} />}
    </AccountLayout>
  )
}

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'
import { useLocation, useNavigate } from 'react-router-native'

import { signInSchema } from '#core/session/form-schemas.js'
import { signIn } from '#core/session/thunks.js'
import { EmailField } from '#views/components/account/email-field.js'
import { PasswordField } from '#views/components/account/password-field.js'
import { Button } from '#views/components/common/button.js'
import { FieldError } from '#views/components/common/field-error.js'
import { TextLink } from '#views/components/common/text-link.js'
import { useAuthForm } from '#views/hooks/use-auth-form.js'
import { AccountLayout } from '#views/layouts/account-layout.js'

export function SignInPage () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { state: locationState } = useLocation()
  const { control, submitForm, setFocus, getValues, isSubmitting, formErrorKey } = useAuthForm({
    schema: signInSchema,
    defaultValues: { email: locationState?.email ?? '', password: '' },
    onSubmit: (credentials) => dispatch(signIn(credentials))
  })

  const navigateWithEmail = (path) => navigate(path, { state: { email: getValues('email') } })

  return (
    <AccountLayout
      tagline={t('account.tagline')}
      footer={<Button variant='secondary' label={t('account.createAnAccount')} onPress={() => navigateWithEmail('/sign-up')} />}
    >
      <EmailField control={control} enterKeyHint='next' submitBehavior='submit' onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} autoComplete='current-password' onSubmitEditing={submitForm} />
      {formErrorKey && <FieldError message={t(formErrorKey)} />}
      <View>
        <Button label={t('account.signIn')} isLoading={isSubmitting} onPress={submitForm} />
        <TextLink label={t('account.forgotPassword')} onPress={() => navigateWithEmail('/reset-password')} />
      </View>
    </AccountLayout>
  )
}

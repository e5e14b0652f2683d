import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'
import { useLocation, useNavigate } from 'react-router-native'

import { MAX_DISPLAY_NAME_LENGTH, signUpSchema } from '#core/session/form-schemas.js'
import { signUp } from '#core/session/thunks.js'
import { EmailField } from '#views/components/account/email-field.js'
import { LegalLinks } from '#views/components/account/legal-links.js'
import { PasswordField } from '#views/components/account/password-field.js'
import { Button } from '#views/components/common/button.js'
import { FieldError } from '#views/components/common/field-error.js'
import { FormField } from '#views/components/common/form-field.js'
import { useAuthForm } from '#views/hooks/use-auth-form.js'
import { AccountLayout } from '#views/layouts/account-layout.js'

export function SignUpPage () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { state: locationState } = useLocation()
  const { control, submitForm, setFocus, getValues, isSubmitting, formErrorKey } = useAuthForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: locationState?.email ?? '', password: '' },
    onSubmit: (values) => dispatch(signUp(values))
  })

  return (
    <AccountLayout
      hasArtwork={false}
      tagline={t('account.signUpTagline')}
      footer={(
        <Button
          variant='secondary'
          label={t('account.haveAnAccount')}
          onPress={() => navigate('/sign-in', { state: { email: getValues('email') } })}
        />
      )}
    >
      <FormField
        control={control}
        name='displayName'
        label={t('account.name')}
        placeholder={t('account.nameHint')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete='name'
        autoCapitalize='words'
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} enterKeyHint='next' submitBehavior='submit' onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} placeholder={t('account.passwordHint')} autoComplete='new-password' onSubmitEditing={submitForm} />
      {formErrorKey && <FieldError message={t(formErrorKey)} />}
      <View>
        <Button label={t('account.createAccount')} isLoading={isSubmitting} onPress={submitForm} />
        <LegalLinks />
      </View>
    </AccountLayout>
  )
}

import { useTranslation } from 'react-i18next'

import { FormField } from '#views/components/common/form-field.js'

export function EmailField (props) {
  const { t } = useTranslation()
  return (
    <FormField
      name='email'
      label={t('account.email')}
      inputMode='email'
      autoComplete='email'
      autoCapitalize='none'
      autoCorrect={false}
      {...props}
    />
  )
}

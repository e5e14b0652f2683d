import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FormField } from '#views/components/common/form-field.js'
import { IconButton } from '#views/components/common/icon-button.js'

export function PasswordField (props) {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)
  return (
    <FormField
      name='password'
      label={t('account.password')}
      secureTextEntry={!isVisible}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='go'
      accessory={(
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color='textSecondary'
          label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      )}
      {...props}
    />
  )
}

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { IconButton } from './icon-button.js'
import { Icon } from './icon.js'
import { TextField } from './text-field.js'

export function SearchField ({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation()
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='search'
      inputStyle={styles.input}
      leading={<Icon name='magnify' size={20} color='textSecondary' style={styles.icon} />}
      accessory={value !== '' && (
        <IconButton icon='close' size={18} color='textSecondary' label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md },
  input: { minHeight: 44, paddingLeft: spacing.sm }
})

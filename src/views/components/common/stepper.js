import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { IconButton } from './icon-button.js'

/** Minus and plus buttons around `children`, which show the value. */
export function Stepper ({ label, onDecrease, onIncrease, canDecrease = true, canIncrease = true, children, style }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.row, style]}>
      <IconButton icon='minus' label={t('common.decrease', { label })} disabled={!canDecrease} onPress={onDecrease} style={styles.button} />
      <View style={styles.value}>{children}</View>
      <IconButton icon='plus' label={t('common.increase', { label })} disabled={!canIncrease} onPress={onIncrease} style={styles.button} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { borderWidth: 1, borderColor: colors.border },
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'center' }
})

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { IconButton } from './icon-button.js'
import { Text } from './text.js'

export function SheetHeader ({ title, accessory, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <>
      <View style={styles.handle} />
      <View style={styles.row}>
        <Text role='heading' variant='title' numberOfLines={1} style={styles.title}>{title}</Text>
        {accessory}
        <IconButton icon='close' color='textSecondary' label={t('common.close')} onPress={onClose} />
      </View>
    </>
  )
}

const createStyles = ({ colors }) => ({
  handle: { alignSelf: 'center', width: 36, height: 3, marginTop: spacing.sm, backgroundColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs
  },
  title: { flex: 1 }
})

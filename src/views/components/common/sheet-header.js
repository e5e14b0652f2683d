import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { IconButton } from './icon-button.js'
import { ScreenTitle } from './screen-title.js'

export function SheetHeader ({ title, accessory, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const lineCount = useIsNarrowLayout() ? 2 : 1
  return (
    <>
      <View style={styles.handle} />
      <View style={styles.row}>
        <ScreenTitle variant='title' numberOfLines={lineCount} style={styles.title}>{title}</ScreenTitle>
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

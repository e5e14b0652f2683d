import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { loadCatalogItem } from '#core/catalog/downloads.js'
import { spacing } from '#styles/spacing.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { ProgressBar } from '#views/components/common/progress-bar.js'
import { Text } from '#views/components/common/text.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { CategoryIcon } from './category-icon.js'

// The panel does not scroll, and the keys need the height.
const MAX_FONT_SCALE = 1.3

/** The track's instrument and its download. `onStep` is null when there is no other instrument to step to. */
export function InstrumentCard ({ instrument, download, onStep, onBrowse, style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const canRetry = download.status === 'failed' && download.isAvailable
  useAnnouncement(download.status !== 'downloading' && download.label)
  return (
    <View style={[styles.card, style]}>
      <CategoryIcon category={instrument.category} />
      <View style={styles.text}>
        <Text variant='strong' numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>{instrument.name}</Text>
        <Text variant='micro' color={canRetry || !download.isAvailable ? 'warning' : 'textSecondary'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {download.label}
        </Text>
      </View>
      {canRetry
        ? (
          <IconButton
            icon='refresh'
            label={t('common.retry')}
            onPress={() => dispatch(loadCatalogItem({ kind: 'instrument', id: instrument.id }))}
          />
          )
        : <IconButton icon='chevron-left' label={t('instruments.previous')} disabled={!onStep} onPress={() => onStep(-1)} />}
      <IconButton icon='chevron-right' label={t('instruments.next')} disabled={!onStep} onPress={() => onStep(1)} />
      <IconButton icon='magnify' label={t('instruments.browse')} onPress={onBrowse} />
      {download.status === 'downloading' && <ProgressBar ratio={download.progress} label={download.label} style={styles.progress} />}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken
  },
  text: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.xs },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2 }
})

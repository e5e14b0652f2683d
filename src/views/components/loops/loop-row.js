import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useSelector } from 'react-redux'
import { decodeThumbnail } from '@roomtone/domain/catalog/thumbnail.js'

import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { spacing } from '#styles/spacing.js'
import { useDownloadState } from '#views/components/catalog/use-download-state.js'
import { useSoundColor } from '#views/components/catalog/use-sound-color.js'
import { Button } from '#views/components/common/button.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { Waveform } from '#views/components/common/waveform.js'
import { useScaledWindow } from '#views/hooks/use-scaled-window.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'

const MIN_WINDOW_WIDTH_FOR_WAVEFORM = 360

function PreviewIcon ({ download, isPreviewing }) {
  const { colors } = useTheme()
  if (!download.isAvailable) return <Icon name='cloud-off-outline' size={18} />
  if (download.status === 'downloading') return <ActivityIndicator aria-hidden size='small' color={colors.accent} />
  return <Icon name={isPreviewing ? 'pause' : 'play'} color={isPreviewing ? 'accent' : 'text'} />
}

export const LoopRow = memo(function LoopRow ({ loop, isPreviewing, isAdding, onPreview, onAdd }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { width: windowWidth } = useScaledWindow()
  const color = useSoundColor(loop.instrument)
  const download = useDownloadState('loop', loop.id)
  const isRecording = useSelector(selectIsTransportLocked)

  const details = t('loops.details', { genre: loop.genre, bpm: loop.bpm, keyOrLength: loop.key ?? t('loops.bars', { count: loop.bars }) })
  const description = download.isAvailable && download.status !== 'downloading' ? details : download.label
  return (
    <View style={[styles.row, isPreviewing && styles.previewedRow]}>
      <Touchable
        aria-label={t(isPreviewing ? 'loops.stopPreview' : 'loops.preview', { name: loop.name, description })}
        disabled={!download.isAvailable || isRecording}
        onPress={() => onPreview(loop)}
        style={styles.preview}
      >
        <View style={[styles.previewIcon, isPreviewing && styles.activePreviewIcon]}>
          <PreviewIcon download={download} isPreviewing={isPreviewing} />
        </View>
        <View style={styles.text}>
          <Text variant='smallStrong'>{loop.name}</Text>
          <Text variant='micro' color='textSecondary'>{description}</Text>
        </View>
        {windowWidth >= MIN_WINDOW_WIDTH_FOR_WAVEFORM && (
          <Waveform amplitudes={decodeThumbnail(loop.thumbnail)} width={48} height={22} color={color} />
        )}
      </Touchable>
      <Button
        variant='secondary'
        size='compact'
        label={t('loops.add')}
        aria-label={t('loops.addNamed', { name: loop.name })}
        disabled={!download.isAvailable || isAdding}
        onPress={() => onAdd(loop)}
      />
    </View>
  )
})

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border
  },
  previewedRow: { backgroundColor: colors.accentTint },
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 63, paddingVertical: spacing.xs },
  previewIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border
  },
  activePreviewIcon: { borderColor: colors.accent },
  text: { flex: 1, gap: 2, paddingLeft: 2 }
})

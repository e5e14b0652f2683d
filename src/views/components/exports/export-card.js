import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { isExportActive } from '@roomtone/domain/exports/options.js'
import { getMixFile, getStemsFile } from '#core/exports/export-list.js'
import { formatTime } from '#core/studio/time-format.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { spacing } from '#styles/spacing.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { ListRow } from '#views/components/common/list-row.js'
import { ProgressBar } from '#views/components/common/progress-bar.js'
import { StatusText } from '#views/components/common/status-text.js'
import { Text } from '#views/components/common/text.js'
import { formatAge } from '#views/format/age.js'
import { formatBytes } from '#views/format/bytes.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { DeleteExportButton } from './delete-export-button.js'
import { ExportWaveform } from './export-waveform.js'
import { useExportPreview } from './use-export-preview.js'
import { useFileActions } from './use-file-actions.js'

const TITLE_COLORS = { queued: 'textSecondary', rendering: 'warning', ready: 'success', failed: 'accent' }

export function ExportCard ({ exportDocument, isWaitingForUploads }) {
  const { t } = useTranslation()
  const { state, stems } = exportDocument
  const stateName = t(`exports.states.${state}`)
  useAnnouncement(t('exports.stateAnnouncement', { state: stateName }))
  return (
    <FramedSection title={stateName} titleColor={TITLE_COLORS[state]}>
      {state === 'ready' && <ReadyExport exportDocument={exportDocument} />}
      {state === 'failed' && <FailedExport exportDocument={exportDocument} />}
      {isExportActive(exportDocument) && <ActiveExport exportDocument={exportDocument} isWaitingForUploads={isWaitingForUploads} />}
      {stems && <StemsRow file={getStemsFile(exportDocument)} />}
    </FramedSection>
  )
}

function ExportHeading ({ exportDocument, description, leading }) {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.headingText}>
        <Text variant='strong' numberOfLines={1} ellipsizeMode='middle'>{getMixFile(exportDocument).fileName}</Text>
        <Text variant='caption' color='textSecondary'>{description}</Text>
      </View>
      {!isExportActive(exportDocument) && <DeleteExportButton exportDocument={exportDocument} style={styles.deleteButton} />}
    </View>
  )
}

function ReadyExport ({ exportDocument }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { storageKey, durationMs, sizeBytes, createdAt, waveform } = exportDocument
  const { isPlaying, positionMs, togglePreview } = useExportPreview(storageKey)
  const isRecording = useSelector(selectIsTransportLocked)
  const description = t('exports.details', { duration: formatTime(durationMs), size: formatBytes(sizeBytes), age: formatAge(createdAt, t) })
  const playButton = (
    <IconButton
      icon={isPlaying ? 'stop' : 'play'}
      label={t(isPlaying ? 'exports.stop' : 'exports.play')}
      disabled={isRecording}
      onPress={togglePreview}
      style={[styles.playButton, { borderColor: colors.text }]}
    />
  )
  return (
    <View style={styles.body}>
      <ExportHeading exportDocument={exportDocument} description={description} leading={playButton} />
      <ExportWaveform amplitudes={waveform} playedRatio={Math.min(1, positionMs / durationMs)} />
    </View>
  )
}

function ActiveExport ({ exportDocument, isWaitingForUploads }) {
  const { t } = useTranslation()
  const { state, progress } = exportDocument
  const queuedDescription = t(isWaitingForUploads ? 'exports.waiting' : 'exports.starting')
  const description = state === 'queued' ? queuedDescription : t('exports.rendering', { percent: Math.floor(progress * 100) })
  return (
    <View style={styles.body}>
      <ExportHeading exportDocument={exportDocument} description={description} />
      <ProgressBar ratio={progress} label={t('exports.progressLabel')} />
    </View>
  )
}

function FailedExport ({ exportDocument }) {
  const { t } = useTranslation()
  return (
    <View style={styles.body}>
      <ExportHeading exportDocument={exportDocument} description={formatAge(exportDocument.createdAt, t)} />
      <StatusText role='alert' variant='bodySmall'>{t(`exports.failures.${exportDocument.failureReason}`)}</StatusText>
    </View>
  )
}

function StemsRow ({ file }) {
  const { t } = useTranslation()
  const { saveFile, shareFile, isSaving, isSharing, downloadProgress } = useFileActions(file)
  const isBusy = isSaving || isSharing
  const actions = (
    <View style={styles.actions}>
      <IconButton icon='download' label={t('exports.saveFile', file)} disabled={isBusy} onPress={saveFile} />
      <IconButton icon='export-variant' label={t('exports.shareFile', file)} disabled={isBusy} onPress={shareFile} />
    </View>
  )
  return (
    <>
      <ListRow title={file.fileName} description={formatBytes(file.sizeBytes)} trailing={actions} />
      {downloadProgress !== null && <ProgressBar ratio={downloadProgress} label={t('exports.downloading', file)} />}
    </>
  )
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1 },
  deleteButton: { marginHorizontal: -spacing.md },
  playButton: { borderWidth: 1, borderRadius: '50%' },
  actions: { flexDirection: 'row', marginRight: -spacing.md }
})

import { MAX_NAME_LENGTH } from '@roomtone/domain/limits.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { importAudioFile } from '#core/imports/thunks.js'
import { getPlayheadMs } from '#core/playback/thunks.js'
import { selectTracks } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { selectSelectedTrackId, selectTrackClips } from '#core/studio/selectors.js'
import { reorderTrack, updateTrack } from '#core/studio/track-thunks.js'
import { TOUCH_TARGET_SIZE, spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { Icon } from '#views/components/common/icon.js'
import { ListRow } from '#views/components/common/list-row.js'
import { Sheet } from '#views/components/common/sheet.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { FieldGroup } from './field-group.js'
import { NameField } from './name-field.js'
import { SheetRedirect } from './sheet-redirect.js'

function ColorPicker ({ track }) {
  const { t } = useTranslation()
  const { trackColors } = useTheme()
  const dispatch = useDispatch()
  return (
    <View role='radiogroup' aria-label={t('studio.track.color')} style={styles.swatches}>
      {trackColors.map((color, colorIndex) => (
        <Touchable
          key={color}
          role='radio'
          aria-checked={colorIndex === track.colorIndex}
          aria-label={t(`studio.track.colors.${colorIndex}`)}
          onPress={() => dispatch(updateTrack(track.id, { colorIndex }))}
          style={styles.swatchTarget}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {colorIndex === track.colorIndex && <Icon name='check' color='onTrack' />}
          </View>
        </Touchable>
      ))}
    </View>
  )
}

function TrackLinks ({ track }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const openSheet = useOpenSheet()
  const closeSheet = useCloseSheet()

  function importFile () {
    dispatch(importAudioFile({ trackId: track.id, startMs: Math.round(dispatch(getPlayheadMs())) }))
    closeSheet()
  }

  return (
    <View>
      <ListRow title={t('studio.tools.effects')} leading={<Icon name='tune-variant' />} onPress={() => openSheet('effects')} />
      {track.kind === 'audio' && (
        <ListRow title={t('studio.track.import')} leading={<Icon name='file-import-outline' />} onPress={importFile} />
      )}
      {track.kind === 'instrument' && (
        <ListRow
          title={t('studio.track.writeNotes')}
          leading={<Icon name='music-note-eighth' />}
          onPress={() => openSheet('note-editor')}
        />
      )}
    </View>
  )
}

export function TrackSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  // The selection falls back to another track when this one is deleted, and the sheet must not follow it.
  const [trackId] = useState(useSelector(selectSelectedTrackId))
  const tracks = useSelector(selectTracks)
  const clipCount = useSelector((state) => selectTrackClips(state, trackId).length)
  const [isConfirming, setIsConfirming] = useState(false)
  const isNarrow = useIsNarrowLayout()

  const index = tracks.findIndex((track) => track.id === trackId)
  if (index === -1) return <SheetRedirect />
  const track = tracks[index]
  const moveTrack = (step) => dispatch(reorderTrack(trackId, index + step))
  const deleteTrack = () => dispatch(submitOperation({ type: 'deleteTrack', trackId }))

  return (
    <Sheet title={t('studio.track.title')} onClose={closeSheet}>
      <NameField
        label={t('studio.track.name')}
        value={track.name}
        maxLength={MAX_NAME_LENGTH}
        onSave={(name) => dispatch(updateTrack(trackId, { name }))}
      />
      <FieldGroup label={t('studio.track.color')}><ColorPicker track={track} /></FieldGroup>
      <FieldGroup label={t('studio.track.position', { number: index + 1, total: tracks.length })}>
        <View style={[styles.moveButtons, !isNarrow && styles.row]}>
          <Button
            variant='secondary'
            size='compact'
            icon='arrow-up'
            label={t('studio.track.moveUp')}
            disabled={index === 0}
            onPress={() => moveTrack(-1)}
            style={styles.moveButton}
          />
          <Button
            variant='secondary'
            size='compact'
            icon='arrow-down'
            label={t('studio.track.moveDown')}
            disabled={index === tracks.length - 1}
            onPress={() => moveTrack(1)}
            style={styles.moveButton}
          />
        </View>
      </FieldGroup>
      <TrackLinks track={track} />
      <Button
        variant='danger'
        icon='trash-can-outline'
        label={t('studio.track.delete')}
        onPress={clipCount > 0 ? () => setIsConfirming(true) : deleteTrack}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('studio.track.deleteTitle', { name: track.name })}
          message={t('studio.track.deleteMessage', { count: clipCount })}
          confirmLabel={t('common.delete')}
          onConfirm={deleteTrack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -10 },
  swatchTarget: { flex: 1, minWidth: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  moveButtons: { gap: spacing.sm, paddingTop: spacing.xs },
  moveButton: { flexGrow: 1 }
})

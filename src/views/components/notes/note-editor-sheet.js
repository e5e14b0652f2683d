import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { ensureClipSelected, selectOrAddNoteClip } from '#core/studio/clip-thunks.js'
import { selectSelectedClip, selectSelectedTrack } from '#core/studio/selectors.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { Sheet } from '#views/components/common/sheet.js'
import { SheetRedirect } from '#views/components/studio/sheet-redirect.js'
import { SheetTransport } from '#views/components/studio/sheet-transport.js'
import { RedoButton, UndoButton } from '#views/components/studio/transport-parts.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { useScaledWindow } from '#views/hooks/use-scaled-window.js'

import { NoteEditor } from './note-editor.js'

const MIN_FULL_TITLE_WIDTH = 360

export function NoteEditorSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const isNarrow = useScaledWindow().width < MIN_FULL_TITLE_WIDTH
  const track = useSelector(selectSelectedTrack)
  const clip = useSelector(selectSelectedClip)
  useEffect(() => { dispatch(ensureClipSelected()) }, [dispatch])
  if (track?.kind !== 'instrument') return <SheetRedirect />

  return (
    <Sheet
      title={t(isNarrow ? 'notes.shortTitle' : 'notes.title', { name: clip?.name || track.name })}
      isFullWidth
      heightRatio={1}
      isScrollable={false}
      isPadded={false}
      headerAccessory={<View style={styles.history}><UndoButton /><RedoButton /></View>}
      footer={<SheetTransport />}
      onClose={closeSheet}
    >
      {clip
        ? <NoteEditor key={clip.id} clip={clip} track={track} />
        : (
          <EmptyState
            icon='music-note-eighth'
            title={t('notes.noClip.title')}
            message={t('notes.noClip.message')}
            actionLabel={t('notes.noClip.action')}
            onAction={() => dispatch(selectOrAddNoteClip(track))}
          />
          )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  history: { flexDirection: 'row' }
})

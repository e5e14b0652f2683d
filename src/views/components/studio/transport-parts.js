import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsMetronomeEnabled, selectIsPlaying } from '#core/playback/selectors.js'
import { metronomeToggled } from '#core/playback/slice.js'
import { seekPlayback, togglePlayback } from '#core/playback/thunks.js'
import { selectCanRedo, selectCanUndo } from '#core/project/selectors.js'
import { redoEdit, undoEdit } from '#core/project/thunks.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { IconButton } from '#views/components/common/icon-button.js'

export function GoToStartButton () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isLocked = useSelector(selectIsTransportLocked)
  return (
    <IconButton
      icon='skip-previous'
      label={t('studio.transport.goToStart')}
      disabled={isLocked}
      onPress={() => dispatch(seekPlayback(0))}
    />
  )
}

export function PlayButton ({ size, style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isLocked = useSelector(selectIsTransportLocked)
  const isPlaying = useSelector(selectIsPlaying) && !isLocked
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'studio.transport.pause' : 'studio.transport.play')}
      size={size}
      disabled={isLocked}
      onPress={() => dispatch(togglePlayback())}
      style={style}
    />
  )
}

export function MetronomeButton () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isEnabled = useSelector(selectIsMetronomeEnabled)
  return (
    <IconButton
      icon='metronome'
      label={t('studio.transport.metronome')}
      color='textSecondary'
      isSelected={isEnabled}
      onPress={() => dispatch(metronomeToggled())}
    />
  )
}

export function UndoButton () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const canUndo = useSelector((state) => selectCanUndo(state) && !selectIsTransportLocked(state))
  return <IconButton icon='undo' label={t('studio.transport.undo')} disabled={!canUndo} onPress={() => dispatch(undoEdit())} />
}

export function RedoButton () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const canRedo = useSelector((state) => selectCanRedo(state) && !selectIsTransportLocked(state))
  return <IconButton icon='redo' label={t('studio.transport.redo')} disabled={!canRedo} onPress={() => dispatch(redoEdit())} />
}

import { DEFAULT_INSTRUMENT_ID } from '@roomtone/domain/catalog/categories.js'
import { MAX_TRACK_COUNT } from '@roomtone/domain/limits.js'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { importAudioFile } from '#core/imports/thunks.js'
import { getPlayheadMs } from '#core/playback/thunks.js'
import { selectTracks } from '#core/project/selectors.js'
import { addTrack } from '#core/studio/track-thunks.js'
import { Banner } from '#views/components/common/banner.js'
import { Icon } from '#views/components/common/icon.js'
import { ListRow } from '#views/components/common/list-row.js'
import { Sheet } from '#views/components/common/sheet.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useTheme } from '#views/hooks/use-theme.js'

export function AddTrackSheet () {
  const { t } = useTranslation()
  const { trackColors } = useTheme()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const openSheet = useOpenSheet()
  const tracks = useSelector(selectTracks)
  const isFull = tracks.length >= MAX_TRACK_COUNT

  function addNamedTrack (kind, fields) {
    const number = tracks.filter((track) => track.kind === kind).length + 1
    dispatch(addTrack({ kind, name: t(`studio.addTrack.${kind}.trackName`, { number }), ...fields }))
  }

  function addAudioTrack () {
    addNamedTrack('audio')
    closeSheet()
  }

  function addInstrumentTrack () {
    addNamedTrack('instrument', { instrumentId: DEFAULT_INSTRUMENT_ID })
    openSheet('instrument')
  }

  function addLoopTrack () {
    addNamedTrack('loop')
    openSheet('loops')
  }

  function importFile () {
    dispatch(importAudioFile({ startMs: Math.round(dispatch(getPlayheadMs())) }))
    closeSheet()
  }

  const choices = [
    { name: 'audio', icon: 'microphone', colorIndex: 0, onPress: addAudioTrack },
    { name: 'instrument', icon: 'piano', colorIndex: 2, onPress: addInstrumentTrack },
    { name: 'loop', icon: 'repeat', colorIndex: 4, onPress: addLoopTrack },
    { name: 'import', icon: 'file-import-outline', colorIndex: 3, onPress: importFile }
  ]

  return (
    <Sheet title={t('studio.addTrack.title')} onClose={closeSheet}>
      {isFull && <Banner tone='warning' message={t('studio.addTrack.limit', { maxCount: MAX_TRACK_COUNT })} />}
      <View>
        {choices.map(({ name, icon, colorIndex, onPress }) => (
          <ListRow
            key={name}
            aria-label={t(`studio.addTrack.${name}.title`)}
            title={t(`studio.addTrack.${name}.title`)}
            description={t(`studio.addTrack.${name}.description`)}
            leading={<Icon name={icon} size={26} color={trackColors[colorIndex]} />}
            disabled={isFull}
            onPress={onPress}
          />
        ))}
      </View>
    </Sheet>
  )
}

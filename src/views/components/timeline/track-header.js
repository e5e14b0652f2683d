import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useStore } from 'react-redux'

import { selectSelectedClipId } from '#core/studio/selectors.js'
import { trackSelected } from '#core/studio/slice.js'
import { fontFamilies } from '#styles/typography.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { MuteSoloButtons } from '#views/components/studio/mute-solo-buttons.js'
import { getTrackIcon } from '#views/components/studio/track-icon.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'

import { LANE_HEIGHT, MAX_TIMELINE_FONT_SCALE } from './dimensions.js'

/** A tap selects the track. A second tap, or a long press, opens its settings. */
export const TrackHeader = memo(function TrackHeader ({ track, rowIndex, isSelected }) {
  const { t } = useTranslation()
  const { trackColors } = useTheme()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const store = useStore()
  const openSheet = useOpenSheet()

  function openSettings () {
    dispatch(trackSelected({ trackId: track.id }))
    openSheet('track')
  }

  function selectTrack () {
    if (isSelected && selectSelectedClipId(store.getState()) === null) openSettings()
    else dispatch(trackSelected({ trackId: track.id }))
  }

  return (
    <View style={[styles.header, isSelected && styles.selected, { top: rowIndex * LANE_HEIGHT }]}>
      <Touchable
        aria-label={t(isSelected ? 'studio.track.selectedLabel' : 'studio.track.label', { name: track.name })}
        onPress={selectTrack}
        onLongPress={openSettings}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.nameRow}>
          <Icon name={getTrackIcon(track)} size={15} color={trackColors[track.colorIndex]} />
          <Text variant='caption' numberOfLines={1} maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE} style={styles.name}>{track.name}</Text>
        </View>
      </Touchable>
      <MuteSoloButtons track={track} isOnSelectedTrack={isSelected} />
    </View>
  )
})

const createStyles = ({ colors }) => ({
  header: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: LANE_HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingLeft: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised
  },
  selected: { backgroundColor: colors.border },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingTop: 9, paddingLeft: 7, paddingRight: 2 },
  name: { flexShrink: 1, fontFamily: fontFamilies.monoBold }
})

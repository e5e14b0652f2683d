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

import { MAX_TIMELINE_FONT_SCALE, TRACK_NAME_HEIGHT } from './dimensions.js'
import { HOLD_DURATION_MS } from './use-lane-gesture.js'

/** A tap selects the track. A second tap opens its settings. `useTrackDrag` handles a hold. */
export const TrackHeader = memo(function TrackHeader ({ track, isSelected, isLifted }) {
  const { t } = useTranslation()
  const { trackColors } = useTheme()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const store = useStore()
  const openSheet = useOpenSheet()

  // A second line would break a single word in the middle.
  const lineCount = track.name.includes(' ') ? 2 : 1
  const selectTrack = () => dispatch(trackSelected({ trackId: track.id }))

  function pressName () {
    const isSecondTap = isSelected && selectSelectedClipId(store.getState()) === null
    selectTrack()
    if (isSecondTap) openSheet('track')
  }

  return (
    <View style={[styles.header, isSelected && styles.selected]}>
      <View style={[StyleSheet.absoluteFill, isLifted ? styles.liftedOutline : styles.separator]} />
      <Touchable
        aria-label={t(isSelected ? 'studio.track.selectedLabel' : 'studio.track.label', { name: track.name })}
        onPress={pressName}
        onLongPress={selectTrack}
        delayLongPress={HOLD_DURATION_MS}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.nameRow}>
          <Icon name={getTrackIcon(track)} size={15} color={trackColors[track.colorIndex]} />
          <Text variant='caption' numberOfLines={lineCount} maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE} style={styles.name}>
            {track.name}
          </Text>
        </View>
      </Touchable>
      <MuteSoloButtons track={track} isOnSelectedTrack={isSelected} />
    </View>
  )
})

const createStyles = ({ colors }) => ({
  header: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', paddingLeft: 2, backgroundColor: colors.surfaceRaised },
  selected: { backgroundColor: colors.border },
  separator: { borderBottomWidth: 1, borderColor: colors.border },
  liftedOutline: { borderWidth: 2, borderColor: colors.text },
  nameRow: { height: TRACK_NAME_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 4, paddingTop: 4, paddingLeft: 7, paddingRight: 2 },
  name: { flexShrink: 1, lineHeight: 15, fontFamily: fontFamilies.monoBold }
})

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPeerSelections } from '#core/presence/selectors.js'
import { selectTracks } from '#core/project/selectors.js'
import { getClipSpan } from '#core/studio/clip-placement.js'
import { selectClips } from '#core/studio/selectors.js'
import { fontFamilies } from '#styles/typography.js'
import { Text } from '#views/components/common/text.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { CLIP_HEIGHT, CLIP_INSET } from './dimensions.js'
import { RowSpanView } from './span-view.js'
import { useSpanBox } from './use-span-box.js'

const OUTLINE_WIDTH = 2

function PeerSelection ({ clip, displayName, colorIndex }) {
  const color = useTheme().trackColors[colorIndex]
  const rowIndex = useSelector(selectTracks).findIndex((track) => track.id === clip.trackId)
  const box = useSpanBox('peer', { ...getClipSpan(clip), rowIndex }, OUTLINE_WIDTH)
  return (
    <RowSpanView testID='peer-selection' box={box} style={[styles.outline, { borderColor: color }]}>
      <View style={[styles.tag, { backgroundColor: color }]}>
        <Text variant='micro' color='onTrack' numberOfLines={1} allowFontScaling={false} style={styles.name}>{displayName}</Text>
      </View>
    </RowSpanView>
  )
}

/** Outlines each collaborator's selected clip in their color. */
export function PeerSelections () {
  const selections = useSelector(selectPeerSelections)
  const clips = useSelector(selectClips)
  return Object.entries(selections).map(([clipId, peer]) => clips[clipId] && (
    <PeerSelection key={clipId} clip={clips[clipId]} displayName={peer.displayName} colorIndex={peer.colorIndex} />
  ))
}

const styles = StyleSheet.create({
  outline: {
    top: CLIP_INSET - 1,
    height: CLIP_HEIGHT + 2,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderWidth: OUTLINE_WIDTH,
    overflow: 'hidden'
  },
  tag: { maxWidth: '100%', paddingHorizontal: 5 },
  name: { fontFamily: fontFamilies.monoBold }
})

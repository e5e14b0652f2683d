import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { scheduleOnUI } from 'react-native-worklets'

import { spacing } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.js'
import { Menu } from '#views/components/common/menu.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { usePlayheadMs } from '#views/hooks/use-engine-status.js'

import { MAX_TIMELINE_FONT_SCALE, RULER_HEIGHT } from './dimensions.js'
import { useFrame, useViewport } from './timeline-context.js'
import { finishZoom, zoomTo } from './viewport-motion.js'

const ZOOM_STEP_RATIO = 2
const FIT_RATIO = 0.95
const MIN_FIT_LENGTH_MS = 1000

// Zooms about the playhead while it is in view, and otherwise about the middle.
function zoomBy (viewport, frame, playheadMs, ratio) {
  'worklet'
  const pixelsPerMs = viewport.pixelsPerMs.value
  const playheadX = (playheadMs.value - viewport.scrollMs.value) * pixelsPerMs
  const focalX = playheadX >= 0 && playheadX <= frame.width ? playheadX : frame.width / 2
  zoomTo(viewport, frame, { pixelsPerMs: pixelsPerMs * ratio, focalMs: viewport.scrollMs.value + focalX / pixelsPerMs, focalX })
  finishZoom(viewport)
}

function zoomToFit (viewport, frame) {
  'worklet'
  const lengthMs = Math.max(MIN_FIT_LENGTH_MS, frame.contentEndMs - frame.bounds.startMs)
  zoomTo(viewport, frame, { pixelsPerMs: frame.width * FIT_RATIO / lengthMs, focalMs: frame.bounds.startMs, focalX: 0 })
  finishZoom(viewport)
}

/** The ruler's corner. Its menu sets the snap grid, and zooms for people who cannot pinch. */
export function GridButton ({ snapId, snapIds, onSnapChange, extraZoomItems = [] }) {
  const { t } = useTranslation()
  const viewport = useViewport()
  const frame = useFrame()
  const playheadMs = usePlayheadMs()
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  const scheduleZoom = (ratio) => scheduleOnUI(zoomBy, viewport, frame, playheadMs, ratio)
  const items = [
    { label: t('studio.zoom.in'), icon: 'magnify-plus-outline', onPress: () => scheduleZoom(ZOOM_STEP_RATIO) },
    { label: t('studio.zoom.out'), icon: 'magnify-minus-outline', onPress: () => scheduleZoom(1 / ZOOM_STEP_RATIO) },
    { label: t('studio.zoom.fit'), icon: 'arrow-expand-horizontal', onPress: () => scheduleOnUI(zoomToFit, viewport, frame) },
    ...extraZoomItems,
    ...snapIds.map((id) => ({
      label: t(`studio.snap.options.${id}`),
      icon: id === 'off' ? 'cancel' : 'magnet',
      isSelected: id === snapId,
      onPress: () => onSnapChange(id)
    }))
  ]

  const shortName = t(`studio.snap.short.${snapId}`)
  return (
    <>
      <Touchable aria-label={t('studio.snap.button', { value: shortName })} onPress={() => setIsMenuOpen(true)} style={styles.button}>
        <Icon name='magnet' size={15} color='textSecondary' />
        <Text variant='micro' color='textSecondary' maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}>{shortName}</Text>
      </Touchable>
      {isMenuOpen && <Menu title={t('studio.snap.title')} items={items} onClose={() => setIsMenuOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  button: { height: RULER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.sm }
})

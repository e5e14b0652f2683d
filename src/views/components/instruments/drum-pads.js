import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { layOutPads, MIN_PADS_HEIGHT, PAD_INSET } from '#core/instruments/key-layout.js'
import { withOpacity } from '#styles/opacity.js'
import { spacing } from '#styles/spacing.js'
import { useSoundColor } from '#views/components/catalog/use-sound-color.js'
import { Text } from '#views/components/common/text.js'
import { PlayingSurface } from './playing-surface.js'

const MIN_PREFERRED_HEIGHT = 150
const HEIGHT_RATIO = 0.27

export function DrumPads ({ trackId, bankId, isEnabled }) {
  const { t } = useTranslation()
  const { height: windowHeight } = useWindowDimensions()
  const color = useSoundColor('drums')
  const layOutKeys = useCallback((size) => layOutPads({ ...size, bankId }), [bankId])

  function describeKey ({ drumName }) {
    const label = t(`instruments.drums.${drumName}`)
    const renderLabel = (labelColor) => (
      <Text variant='micro' color={labelColor} maxFontSizeMultiplier={1.2} style={styles.label}>{label}</Text>
    )
    return {
      label,
      style: { borderWidth: 1, borderColor: withOpacity(color, 0.35), backgroundColor: withOpacity(color, 0.12) },
      pressedColor: color,
      content: renderLabel('text'),
      pressedContent: renderLabel('onTrack')
    }
  }

  const height = Math.max(MIN_PREFERRED_HEIGHT, windowHeight * HEIGHT_RATIO)
  return (
    <PlayingSurface
      isPercussive
      trackId={trackId}
      label={t('instruments.pads')}
      isEnabled={isEnabled}
      layOutKeys={layOutKeys}
      describeKey={describeKey}
      style={[styles.pads, { height }]}
    />
  )
}

const styles = StyleSheet.create({
  pads: { minHeight: MIN_PADS_HEIGHT, margin: -PAD_INSET },
  label: { paddingLeft: spacing.sm, paddingBottom: 6 }
})

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Waveform } from '#views/components/common/waveform.js'
import { useTheme } from '#views/hooks/use-theme.js'

const HEIGHT = 44

/** Draws an export's waveform, with the part that has been previewed in the accent color. */
export function ExportWaveform ({ amplitudes, playedRatio }) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  return (
    <View aria-hidden style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Waveform amplitudes={amplitudes} width={width} height={HEIGHT} color={colors.textSecondary} />
      <View style={[styles.played, { width: width * playedRatio }]}>
        <View style={{ width }}>
          <Waveform amplitudes={amplitudes} width={width} height={HEIGHT} color={colors.accent} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
  played: { position: 'absolute', height: HEIGHT, overflow: 'hidden' }
})

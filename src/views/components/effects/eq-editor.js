import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { EQ_BAND_PARAMS, MAX_EQ_BAND_COUNT } from '@roomtone/domain/effects/tone-effects.js'

import { createBandInWidestGap } from '#core/effects/eq-curve.js'
import { spacing } from '#styles/spacing.js'
import { Chip } from '#views/components/common/chip.js'
import { EqGraph } from './eq-graph.js'
import { EqHandle } from './eq-handle.js'
import { formatParam } from './format-param.js'
import { ParamControls } from './param-controls.js'

export function EqEditor ({ params: { bands }, color, onPreview, onCommit }) {
  const { t } = useTranslation()
  const [selectedIndex, setSelectedIndex] = useState(null)
  const selectedBand = bands[selectedIndex]

  const changeBand = (bandIndex, changes) => ({ bands: bands.map((band, index) => index === bandIndex ? { ...band, ...changes } : band) })

  function describeBand (band, index) {
    const [type, frequency] = ['type', 'frequencyHz'].map((name) => formatParam(t, name, EQ_BAND_PARAMS[name], band[name]))
    return t('effects.eq.handle', { number: index + 1, type, frequency })
  }

  function addBand () {
    onCommit({ bands: [...bands, createBandInWidestGap(bands)] })
    setSelectedIndex(bands.length)
  }

  function removeSelectedBand () {
    onCommit({ bands: bands.filter((band) => band !== selectedBand) })
    setSelectedIndex(null)
  }

  const renderHandles = (graphSize) => bands.map((band, index) => (
    <EqHandle
      key={index}
      band={band}
      label={describeBand(band, index)}
      graphSize={graphSize}
      color={color}
      isSelected={index === selectedIndex}
      onSelect={() => setSelectedIndex(index)}
      onPreview={(movedBand) => onPreview(changeBand(index, movedBand))}
      onCommit={(movedBand) => onCommit(changeBand(index, movedBand))}
    />
  ))

  return (
    <>
      <EqGraph bands={bands} color={color} renderHandles={renderHandles} />
      {selectedBand && (
        <ParamControls
          ownerName={t('effects.eq.band', { number: selectedIndex + 1 })}
          descriptors={EQ_BAND_PARAMS}
          params={selectedBand}
          color={color}
          onPreview={(changes) => onPreview(changeBand(selectedIndex, changes))}
          onCommit={(changes) => onCommit(changeBand(selectedIndex, changes))}
        />
      )}
      <View style={styles.actions}>
        <Chip icon='plus' label={t('effects.eq.addBand')} disabled={bands.length >= MAX_EQ_BAND_COUNT} onPress={addBand} />
        {selectedBand && <Chip icon='minus' label={t('effects.eq.removeBand')} onPress={removeSelectedBand} />}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginVertical: -spacing.xs }
})

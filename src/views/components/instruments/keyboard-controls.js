import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { PROJECT_KEYS } from '@roomtone/domain/entities.js'

import { MAX_OCTAVE, MIN_OCTAVE } from '#core/instruments/key-layout.js'
import { NO_SCALE_ID } from '#core/instruments/scales.js'
import { selectHighlightedKey, selectOctave } from '#core/instruments/selectors.js'
import { octaveChanged, scaleChanged } from '#core/instruments/slice.js'
import { formatKey } from '#views/components/catalog/format-key.js'
import { Chip } from '#views/components/common/chip.js'
import { Menu } from '#views/components/common/menu.js'
import { StatusText } from '#views/components/common/status-text.js'
import { Stepper } from '#views/components/common/stepper.js'
import { useServices } from '#views/hooks/use-services.js'

const MIN_WIDTH_FOR_FULL_LABEL = 360

function SustainChip ({ trackId }) {
  const { t } = useTranslation()
  const { audioEngine } = useServices()
  const [isSustained, setIsSustained] = useState(false)

  useEffect(() => {
    if (!isSustained) return
    audioEngine.setSustain(trackId, true)
    return () => audioEngine.setSustain(trackId, false)
  }, [audioEngine, isSustained, trackId])

  return (
    <Chip
      role='switch'
      aria-checked={isSustained}
      label={t('instruments.sustain')}
      isSelected={isSustained}
      onPress={() => setIsSustained(!isSustained)}
    />
  )
}

function ScaleChip () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const highlightedKey = useSelector(selectHighlightedKey)
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const formatScale = (scaleId) => scaleId === NO_SCALE_ID ? t('instruments.noScale') : formatKey(scaleId, t)
  const currentScaleId = highlightedKey ?? NO_SCALE_ID

  const items = [NO_SCALE_ID, ...PROJECT_KEYS].map((scaleId) => ({
    label: formatScale(scaleId),
    isSelected: scaleId === currentScaleId,
    onPress: () => dispatch(scaleChanged({ scaleId }))
  }))
  return (
    <>
      <Chip
        label={highlightedKey ?? t('instruments.scale')}
        aria-label={t('instruments.scaleValue', { scale: formatScale(currentScaleId) })}
        aria-expanded={isMenuOpen}
        isSelected={highlightedKey !== null}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <Menu title={t('instruments.scaleTitle')} items={items} onClose={() => setIsMenuOpen(false)} />}
    </>
  )
}

export function KeyboardControls ({ trackId, category }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const octave = useSelector((state) => selectOctave(state, category))
  const { width, fontScale } = useWindowDimensions()
  const octaveKey = width / fontScale < MIN_WIDTH_FOR_FULL_LABEL ? 'instruments.shortOctaveValue' : 'instruments.octaveValue'
  const shiftOctave = (shift) => dispatch(octaveChanged({ category, octave: octave + shift }))
  return (
    <View style={styles.row}>
      <Stepper
        label={t('instruments.octave')}
        canDecrease={octave > MIN_OCTAVE}
        canIncrease={octave < MAX_OCTAVE}
        onDecrease={() => shiftOctave(-1)}
        onIncrease={() => shiftOctave(1)}
        style={styles.stepper}
      >
        <StatusText variant='caption'>{t(octaveKey, { octave })}</StatusText>
      </Stepper>
      <SustainChip trackId={trackId} />
      <ScaleChip />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  stepper: { gap: 6, marginRight: 'auto' }
})

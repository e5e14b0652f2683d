import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { isDrumKit } from '@roomtone/domain/catalog/drum-map.js'

import { PAD_BANKS } from '#core/instruments/key-layout.js'
import { spacing } from '#styles/spacing.js'
import { useDownloadState } from '#views/components/catalog/use-download-state.js'
import { ChipRow } from '#views/components/common/chip-row.js'
import { SheetTransport } from '#views/components/studio/sheet-transport.js'
import { DrumPads } from './drum-pads.js'
import { InstrumentCard } from './instrument-card.js'
import { KeyboardControls } from './keyboard-controls.js'
import { Keyboard } from './keyboard.js'

/** `isLandscape` puts the controls beside the card, to leave the height to the keys. */
export function InstrumentPlayer ({ trackId, instrument, isLandscape, onStep, onBrowse }) {
  const { t } = useTranslation()
  const [bankId, setBankId] = useState('kit')
  const download = useDownloadState('instrument', instrument.id)
  const isEnabled = download.status === 'downloaded'
  const isKit = isDrumKit(instrument.id)
  const bankOptions = Object.keys(PAD_BANKS).map((value) => ({ value, label: t(`instruments.banks.${value}`) }))

  return (
    <View style={styles.player}>
      <View style={isLandscape ? styles.sideBySide : styles.stacked}>
        <InstrumentCard
          instrument={instrument}
          download={download}
          onStep={onStep}
          onBrowse={onBrowse}
          style={isLandscape && styles.flexible}
        />
        {isKit
          ? <ChipRow label={t('instruments.bank')} options={bankOptions} value={bankId} onChange={setBankId} style={styles.banks} />
          : <KeyboardControls trackId={trackId} category={instrument.category} />}
      </View>
      {isKit
        ? <DrumPads trackId={trackId} bankId={bankId} isEnabled={isEnabled} />
        : <Keyboard trackId={trackId} category={instrument.category} isEnabled={isEnabled} />}
      <SheetTransport />
    </View>
  )
}

const styles = StyleSheet.create({
  player: { flexShrink: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  stacked: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  flexible: { flex: 1 },
  banks: { marginHorizontal: -spacing.lg }
})

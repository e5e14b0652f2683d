import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getTotalLengthMs, rippleDeleteRanges } from '#core/studio/range-thunks.js'
import { selectForegroundClips, selectHasPendingClips } from '#core/studio/selectors.js'
import { getSilenceCuts } from '#core/studio/silences.js'
import { previewRangesChanged } from '#core/studio/slice.js'
import { formatTime } from '#core/studio/time-format.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { Sheet } from '#views/components/common/sheet.js'
import { StatusText } from '#views/components/common/status-text.js'
import { Text } from '#views/components/common/text.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'

import { AwaitedTakesSheet } from './awaited-takes-sheet.js'
import { ChipField } from './field-group.js'
import { useCutPreview } from './use-cut-preview.js'
import { usePauses } from './use-pauses.js'

const MIN_PAUSE_CHOICES_MS = [1000, 1500, 2000, 3000, 5000]
const KEPT_PAUSE_CHOICES_MS = [300, 500, 800]

function DurationField ({ choicesMs, ...fieldProps }) {
  const { t } = useTranslation()
  const options = choicesMs.map((value) => ({ value, label: t('studio.seconds', { value: value / 1000 }) }))
  return <ChipField options={options} {...fieldProps} />
}

function CutSummary ({ cuts, isLoading }) {
  const { t } = useTranslation()
  const foundText = cuts.length === 0
    ? t('studio.silences.none')
    : t('studio.silences.found', { count: cuts.length, time: formatTime(getTotalLengthMs(cuts), 1) })
  return (
    <View style={styles.result}>
      <StatusText variant='strong'>{isLoading ? t('studio.silences.searching') : foundText}</StatusText>
      <Text variant='bodySmall' color='textSecondary'>{t('studio.silences.explanation')}</Text>
    </View>
  )
}

function SilenceCutsSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const isNarrow = useIsNarrowLayout()
  const isRecording = useSelector(selectIsTransportLocked)
  const { pauses, isLoading, missingAssetCount } = usePauses(useSelector(selectForegroundClips))
  const [minPauseMs, setMinPauseMs] = useState(1500)
  const [keptPauseMs, setKeptPauseMs] = useState(500)
  const [previewCount, setPreviewCount] = useState(0)
  const [previewedCut, setPreviewedCut] = useCutPreview()
  const cuts = useMemo(() => getSilenceCuts(pauses, { minPauseMs, keptPauseMs }), [pauses, minPauseMs, keptPauseMs])

  useEffect(() => {
    dispatch(previewRangesChanged({ ranges: cuts }))
    return () => { dispatch(previewRangesChanged({ ranges: [] })) }
  }, [dispatch, cuts])

  function togglePreview () {
    if (previewedCut) return setPreviewedCut(null)
    setPreviewedCut(cuts[previewCount % cuts.length])
    setPreviewCount(previewCount + 1)
  }

  function shortenSilences () {
    if (dispatch(rippleDeleteRanges(cuts))) closeSheet()
  }

  const isDisabled = cuts.length === 0 || isRecording
  const previewLabel = t(previewCount > 0 ? 'studio.silences.previewNext' : 'studio.silences.preview')
  const previewIcon = previewedCut ? 'stop' : 'play'
  const footer = (
    <View style={styles.buttons}>
      <Button
        variant='secondary'
        icon={isNarrow ? undefined : previewIcon}
        label={previewedCut ? t('studio.silences.stop') : previewLabel}
        disabled={isDisabled}
        onPress={togglePreview}
        style={styles.button}
      />
      <Button label={t('studio.silences.apply')} disabled={isDisabled} onPress={shortenSilences} style={styles.button} />
    </View>
  )

  return (
    <Sheet title={t('studio.silences.title')} isModal={false} footer={footer} onClose={closeSheet}>
      <CutSummary cuts={cuts} isLoading={isLoading} />
      {missingAssetCount > 0 && <Banner tone='warning' message={t('studio.silences.missing', { count: missingAssetCount })} />}
      <DurationField label={t('studio.silences.minPause')} choicesMs={MIN_PAUSE_CHOICES_MS} value={minPauseMs} onChange={setMinPauseMs} />
      <DurationField
        label={t('studio.silences.keptPause')}
        choicesMs={KEPT_PAUSE_CHOICES_MS}
        value={keptPauseMs}
        onChange={setKeptPauseMs}
      />
    </Sheet>
  )
}

export function ShortenSilencesSheet () {
  return useSelector(selectHasPendingClips) ? <AwaitedTakesSheet /> : <SilenceCutsSheet />
}

const styles = StyleSheet.create({
  result: { gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 }
})

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { useDispatch, useSelector } from 'react-redux'
import { isTuner } from '@roomtone/domain/operations/tuner-policy.js'

import { selectTrackEffects } from '#core/effects/selectors.js'
import { addEffect } from '#core/effects/thunks.js'
import { spacing } from '#styles/spacing.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { AddEffectButton } from './add-effect-button.js'
import { EffectChain } from './effect-chain.js'
import { PresetRow } from './preset-row.js'
import { TunerOffer } from './tuner-offer.js'
import { useExpandedEffect } from './use-expanded-effect.js'
import { useRevealingScroll } from './use-revealing-scroll.js'
import { useTunerUnlock } from './use-tuner-unlock.js'

export function TrackEffects ({ track }) {
  const { t } = useTranslation()
  const { trackColors } = useTheme()
  const dispatch = useDispatch()
  const effects = useSelector((state) => selectTrackEffects(state, track.id))
  const [expandedId, setExpandedId] = useExpandedEffect(effects)
  const { scrollProps, revealAfterLayout, handleLayout } = useRevealingScroll()
  const canAddTuner = track.kind === 'audio' && !effects.some(isTuner)

  function expandCard (effectId) {
    revealAfterLayout(effectId)
    setExpandedId(effectId)
  }

  const addToChain = (type) => expandCard(dispatch(addEffect({ trackId: track.id, type })))

  useTunerUnlock(() => canAddTuner && addToChain('vocalTuner'))

  return (
    <>
      <PresetRow track={track} effects={effects} />
      <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
        {effects.length === 0 && <EmptyState icon='tune-variant' title={t('effects.empty.title')} message={t('effects.empty.message')} />}
        <EffectChain
          effects={effects}
          expandedId={expandedId}
          color={trackColors[track.colorIndex]}
          onExpand={expandCard}
          onCardLayout={handleLayout}
        />
        {canAddTuner && <TunerOffer onAdd={() => addToChain('vocalTuner')} />}
        <AddEffectButton effectCount={effects.length} canAddTuner={canAddTuner} onAdd={addToChain} />
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg }
})

import { useTranslation } from 'react-i18next'

import { getEffectDefinition } from '@roomtone/domain/effects/definitions.js'
import { isTuner } from '@roomtone/domain/operations/tuner-policy.js'

import { useTheme } from '#views/hooks/use-theme.js'
import { EqEditor } from './eq-editor.js'
import { GainReductionMeter } from './gain-reduction-meter.js'
import { ParamControls } from './param-controls.js'
import { PitchDisplay } from './pitch-display.js'
import { useEffectParams } from './use-effect-params.js'

export function EffectControls ({ effect, color, disabled }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { params, previewParams, commitParams } = useEffectParams(effect)
  const definition = getEffectDefinition(effect.type)
  const controlProps = { params, color: effect.enabled ? color : colors.textSecondary, onPreview: previewParams, onCommit: commitParams }
  if (effect.type === 'eq') return <EqEditor {...controlProps} />

  return (
    <>
      {isTuner(effect) && !disabled && <PitchDisplay effectId={effect.id} params={params} color={color} />}
      {definition.hasGainReductionMeter && <GainReductionMeter effectId={effect.id} />}
      <ParamControls ownerName={t(`effects.names.${effect.type}`)} descriptors={definition.params} disabled={disabled} {...controlProps} />
    </>
  )
}

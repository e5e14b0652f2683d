import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Knob } from '#views/components/common/knob.js'
import { SwitchRow } from '#views/components/common/switch-row.js'
import { useScaledWindow } from '#views/hooks/use-scaled-window.js'
import { ChoiceChips } from './choice-chips.js'
import { formatParam } from './format-param.js'

const MAX_KNOBS_PER_ROW = 4
const MIN_WINDOW_WIDTH_PER_KNOB = 80

function listUsedParams (descriptors, params, kind) {
  return Object.entries(descriptors).filter(([, descriptor]) => descriptor.kind === kind && (descriptor.isUsed?.(params) ?? true))
}

/**
 * The controls that `descriptors` declare. `onPreview` and `onCommit` receive the changed params.
 * `ownerName` tells a screen reader which effect or band a knob belongs to.
 */
export function ParamControls ({ ownerName, descriptors, params, color, disabled, onPreview, onCommit }) {
  const { t } = useTranslation()
  const knobs = listUsedParams(descriptors, params, 'number')
  const maxColumnCount = Math.min(MAX_KNOBS_PER_ROW, Math.floor(useScaledWindow().width / MIN_WINDOW_WIDTH_PER_KNOB))
  const rowCount = Math.ceil(knobs.length / maxColumnCount)
  const knobStyle = { width: `${Math.floor(100 / Math.ceil(knobs.length / rowCount))}%` }
  const getLabel = (name) => t(`effects.params.${name}`)

  return (
    <>
      {listUsedParams(descriptors, params, 'choice').map(([name, descriptor]) => (
        <ChoiceChips
          key={name}
          label={getLabel(name)}
          options={descriptor.options.map((value) => ({ value, label: formatParam(t, name, descriptor, value) }))}
          value={params[name]}
          disabled={disabled}
          onChange={(value) => onCommit({ [name]: value })}
        />
      ))}
      <View style={styles.knobs}>
        {knobs.map(([name, descriptor]) => (
          <Knob
            key={name}
            label={getLabel(name)}
            accessibilityLabel={t('effects.paramOf', { owner: ownerName, param: getLabel(name) })}
            value={params[name]}
            min={descriptor.min}
            max={descriptor.max}
            taper={descriptor.taper}
            defaultValue={descriptor.defaultValue}
            isBipolar={descriptor.min === -descriptor.max}
            formatValue={(value) => formatParam(t, name, descriptor, value)}
            color={color}
            disabled={disabled}
            onChange={(value) => onPreview({ [name]: value })}
            onCommit={(value) => onCommit({ [name]: value })}
            style={knobStyle}
          />
        ))}
      </View>
      {listUsedParams(descriptors, params, 'boolean').map(([name]) => (
        <SwitchRow
          key={name}
          title={getLabel(name)}
          value={params[name]}
          disabled={disabled}
          onChange={(value) => onCommit({ [name]: value })}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  knobs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.md }
})

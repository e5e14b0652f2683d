import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getEffectDefinition } from '@roomtone/domain/effects/definitions.js'
import { isTuner } from '@roomtone/domain/operations/tuner-policy.js'

import { removeEffect, updateEffect } from '#core/effects/thunks.js'
import { selectIsEntitled } from '#core/subscription/selectors.js'
import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Icon } from '#views/components/common/icon.js'
import { Switch } from '#views/components/common/switch.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { EffectControls } from './effect-controls.js'
import { EFFECT_CATALOG } from './effect-catalog.js'
import { formatParam } from './format-param.js'
import { UnlockChip } from './unlock-chip.js'

// The longest word of a name must fit between the header's three controls.
const MAX_HEADER_FONT_SCALE = 1.4

function formatSummary (t, { type, params }) {
  const descriptors = getEffectDefinition(type).params
  return EFFECT_CATALOG[type].summaryParams.map((name) => formatParam(t, name, descriptors[name], params[name])).join(' · ')
}

export function EffectCard ({ effect, color, handle, isExpanded, onToggle }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const isLocked = !useSelector(selectIsEntitled) && isTuner(effect)
  const isNarrow = useIsNarrowLayout()
  const name = t(`effects.names.${effect.type}`)

  function removeCard () {
    onToggle()
    dispatch(removeEffect(effect.id))
  }

  return (
    <View role='group' aria-label={name} style={styles.card}>
      <View style={styles.header}>
        {handle}
        <Touchable aria-label={t('effects.settingsOf', { name })} aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
          <View style={styles.title}>
            <Text variant='strong' color={effect.enabled ? 'text' : 'textSecondary'} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>{name}</Text>
            <Text variant='caption' color='textSecondary' maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {effect.enabled ? formatSummary(t, effect) : t('effects.bypassed')}
            </Text>
          </View>
          {!isExpanded && <Icon name='chevron-down' size={18} color='textSecondary' />}
        </Touchable>
        {isExpanded && (
          <IconButton icon='trash-can-outline' size={18} color='textSecondary' label={t('effects.remove', { name })} onPress={removeCard} />
        )}
        {!isLocked && <Switch label={name} value={effect.enabled} onChange={(enabled) => dispatch(updateEffect(effect.id, { enabled }))} />}
        {isLocked && !isExpanded && <UnlockChip />}
      </View>
      {isExpanded && (
        <View style={styles.controls}>
          {isLocked && (
            <View style={!isNarrow && styles.lockNotice}>
              <Text variant='bodySmall' color='textSecondary' style={styles.lockMessage}>{t('effects.tuner.locked')}</Text>
              <UnlockChip />
            </View>
          )}
          <EffectControls effect={effect} color={color} disabled={isLocked} />
        </View>
      )}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs, paddingRight: spacing.md },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE, marginRight: spacing.sm },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  lockNotice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lockMessage: { flexGrow: 1, flexShrink: 1 }
})

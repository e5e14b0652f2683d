import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsEntitled } from '#core/subscription/selectors.js'
import { spacing } from '#styles/spacing.js'
import { ChipLabel } from '#views/components/common/chip.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { EFFECT_CATALOG } from './effect-catalog.js'
import { useOpenPaywall } from './use-tuner-unlock.js'

/** The Vocal Tuner's row on a track that does not have one yet. */
export function TunerOffer ({ onAdd }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isEntitled = useSelector(selectIsEntitled)
  const openPaywall = useOpenPaywall()
  return (
    <Touchable
      aria-label={t(isEntitled ? 'effects.tuner.addLabel' : 'effects.tuner.unlockLabel')}
      onPress={isEntitled ? onAdd : openPaywall}
      style={styles.row}
    >
      <Icon name={EFFECT_CATALOG.vocalTuner.icon} size={20} color='textSecondary' />
      <Text variant='strong' style={styles.name}>{t('effects.names.vocalTuner')}</Text>
      {isEntitled
        ? <ChipLabel icon='plus' label={t('effects.tuner.add')} />
        : <ChipLabel isSelected icon='lock-outline' label={t('effects.tuner.unlock')} />}
    </Touchable>
  )
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border
  },
  name: { flexGrow: 1 }
})

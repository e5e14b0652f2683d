import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsEntitled } from '#core/subscription/selectors.js'
import { spacing } from '#styles/spacing.js'
import { Chip } from '#views/components/common/chip.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { EFFECT_CATALOG } from './effect-catalog.js'
import { UnlockChip } from './unlock-chip.js'

/** The Vocal Tuner's row on a track that does not have one yet. */
export function TunerOffer ({ onAdd }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isEntitled = useSelector(selectIsEntitled)
  return (
    <View style={styles.row}>
      <Icon name={EFFECT_CATALOG.vocalTuner.icon} size={20} color='textSecondary' />
      <Text variant='strong' style={styles.name}>{t('effects.names.vocalTuner')}</Text>
      {isEntitled
        ? <Chip icon='plus' label={t('effects.tuner.add')} aria-label={t('effects.tuner.addLabel')} onPress={onAdd} />
        : <UnlockChip />}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border
  },
  name: { flex: 1 }
})

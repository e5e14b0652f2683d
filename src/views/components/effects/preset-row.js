import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { EFFECT_PRESETS, PRESET_CATEGORIES } from '@roomtone/domain/effects/presets.js'

import { EMPTY_PRESET_ID, findMatchingPresetId, getInitialPresetCategory } from '#core/effects/chain.js'
import { applyPreset } from '#core/effects/thunks.js'
import { selectProject } from '#core/project/selectors.js'
import { spacing } from '#styles/spacing.js'
import { ChipRow } from '#views/components/common/chip-row.js'
import { Chip } from '#views/components/common/chip.js'
import { Menu } from '#views/components/common/menu.js'

function listPresetIds (category) {
  return EFFECT_PRESETS.filter((preset) => preset.category === category).map(({ id }) => id)
}

export function PresetRow ({ track, effects }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const project = useSelector(selectProject)
  const [category, setCategory] = useState(() => getInitialPresetCategory({ project, track, effects }))
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const matchingPresetId = useMemo(() => findMatchingPresetId(effects), [effects])
  const getPresetName = (presetId) => t(`effects.presets.${presetId}`)
  const categoryName = t(`effects.categories.${category}`)

  const categoryItems = PRESET_CATEGORIES.map((itemCategory) => ({
    label: t(`effects.categories.${itemCategory}`),
    description: listPresetIds(itemCategory).map(getPresetName).join(', '),
    isSelected: itemCategory === category,
    onPress: () => setCategory(itemCategory)
  }))

  return (
    <View style={styles.row}>
      <Chip
        label={categoryName}
        aria-label={t('effects.categoryLabel', { category: categoryName })}
        trailingIcon='chevron-down'
        onPress={() => setIsMenuOpen(true)}
      />
      <ChipRow
        key={category}
        label={t('effects.presetsLabel')}
        options={[EMPTY_PRESET_ID, ...listPresetIds(category)].map((value) => ({ value, label: getPresetName(value) }))}
        value={matchingPresetId}
        onChange={(presetId) => presetId !== matchingPresetId && dispatch(applyPreset({ trackId: track.id, presetId }))}
        style={styles.presets}
      />
      {isMenuOpen && <Menu title={t('effects.presetsLabel')} items={categoryItems} onClose={() => setIsMenuOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: spacing.lg, paddingBottom: spacing.xs },
  presets: { flexGrow: 1, flexShrink: 1, flexBasis: 0 }
})

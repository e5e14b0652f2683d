import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { LOOP_INSTRUMENTS } from '@roomtone/domain/catalog/categories.js'
import { PROJECT_KEYS } from '@roomtone/domain/entities.js'
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@roomtone/domain/limits.js'

import { listFieldValues } from '#core/catalog/search.js'
import { spacing } from '#styles/spacing.js'
import { formatKey } from '#views/components/catalog/format-key.js'
import { ChipRow } from '#views/components/common/chip-row.js'
import { SearchField } from '#views/components/common/search-field.js'
import { FilterChip } from './filter-chip.js'
import { useLoopFilters } from './use-loop-filters.js'

const ALL_GENRES = ''
const TEMPO_RANGES = [[MIN_TEMPO_BPM, 80], [80, 100], [100, 120], [120, 140], [140, MAX_TEMPO_BPM]]
  .map(([minBpm, maxBpm]) => ({ minBpm, maxBpm }))

function listUsedValues (loops, field, orderedValues) {
  const usedValues = listFieldValues(loops, field)
  return orderedValues.filter((value) => usedValues.includes(value))
}

export function LoopFilters ({ loops }) {
  const { t } = useTranslation()
  const { filters, changeFilters } = useLoopFilters()
  const { genres, instruments, keys } = useMemo(() => ({
    genres: listFieldValues(loops, 'genre'),
    instruments: listUsedValues(loops, 'instrument', LOOP_INSTRUMENTS),
    keys: listUsedValues(loops, 'key', PROJECT_KEYS)
  }), [loops])

  const getChipProps = (field) => ({
    label: t(`loops.filters.${field}`),
    value: filters[field],
    onChange: (value) => changeFilters({ [field]: value })
  })
  return (
    <View style={styles.filters}>
      <View style={styles.search}>
        <SearchField
          label={t('loops.search')}
          value={filters.searchText ?? ''}
          onChangeText={(searchText) => changeFilters({ searchText })}
        />
      </View>
      <ChipRow
        label={t('loops.filters.genre')}
        options={[{ value: ALL_GENRES, label: t('catalog.all') }, ...genres.map((genre) => ({ value: genre, label: genre }))]}
        value={filters.genre ?? ALL_GENRES}
        onChange={(genre) => changeFilters({ genre, setName: null })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.chips}
      >
        {filters.setName && <FilterChip {...getChipProps('setName')} values={[]} formatValue={String} />}
        <FilterChip
          {...getChipProps('instrument')}
          values={instruments}
          formatValue={(instrument) => t(`loops.instruments.${instrument}`)}
        />
        <FilterChip {...getChipProps('tempoRange')} values={TEMPO_RANGES} formatValue={(range) => t('loops.tempoRange', range)} />
        <FilterChip {...getChipProps('key')} values={keys} formatValue={(key) => formatKey(key, t)} />
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg }
})

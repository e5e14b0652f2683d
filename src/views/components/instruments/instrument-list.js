import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { filterInstruments } from '#core/catalog/search.js'
import { spacing } from '#styles/spacing.js'
import { useDownloadState } from '#views/components/catalog/use-download-state.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { Icon } from '#views/components/common/icon.js'
import { ListRow } from '#views/components/common/list-row.js'
import { List } from '#views/components/common/list.js'
import { SearchField } from '#views/components/common/search-field.js'
import { CategoryIcon } from './category-icon.js'

function getStateIcon (download) {
  if (!download.isAvailable) return 'cloud-off-outline'
  return download.status === 'downloaded' ? null : 'download-outline'
}

function InstrumentRow ({ instrument, isSelected, onChoose }) {
  const { t } = useTranslation()
  const download = useDownloadState('instrument', instrument.id)
  const icon = isSelected ? 'check' : getStateIcon(download)
  const categoryName = t(`instruments.categories.${instrument.category}`)
  return (
    <ListRow
      title={instrument.name}
      titleColor={isSelected ? 'accent' : 'text'}
      description={download.isAvailable && download.status === 'missing' ? categoryName : `${categoryName} · ${download.label}`}
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={!download.isAvailable}
      leading={<CategoryIcon category={instrument.category} />}
      trailing={icon && <Icon name={icon} size={18} color={isSelected ? 'accent' : 'textSecondary'} />}
      onPress={() => onChoose(instrument)}
      style={styles.padded}
    />
  )
}

/** A search looks through every category, so that a name is found wherever it is filed. */
export function InstrumentList ({ instruments, category, selectedId, onChoose }) {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const matches = useMemo(
    () => filterInstruments(instruments, searchText.trim() ? { searchText } : { category }),
    [category, instruments, searchText]
  )
  return (
    <View style={styles.list}>
      <View style={styles.padded}>
        <SearchField label={t('instruments.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      {matches.length === 0
        ? <EmptyState title={t('instruments.emptyTitle')} message={t('instruments.emptyMessage')} />
        : (
          <List
            data={matches}
            keyExtractor={(instrument) => instrument.id}
            keyboardDismissMode='on-drag'
            keyboardShouldPersistTaps='handled'
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => <InstrumentRow instrument={item} isSelected={item.id === selectedId} onChoose={onChoose} />}
          />
          )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  padded: { paddingHorizontal: spacing.lg }
})

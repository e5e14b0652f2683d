import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { addLoop } from '#core/catalog/add-loop.js'
import { spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { List } from '#views/components/common/list.js'
import { LoopRow } from './loop-row.js'
import { useLoopFilters } from './use-loop-filters.js'
import { useLoopPreview } from './use-loop-preview.js'

const getLoopId = (loop) => loop.id

export function LoopList ({ loops }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const listRef = useRef(null)
  const { filters, replaceFilters } = useLoopFilters()
  const { previewedLoopId, togglePreview } = useLoopPreview()
  const [latestSetName, setLatestSetName] = useState(null)
  const [addingLoopIds, setAddingLoopIds] = useState([])

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filters])

  const handlePreview = useCallback((loop) => {
    setLatestSetName(loop.setName)
    togglePreview(loop)
  }, [togglePreview])

  const handleAdd = useCallback(async (loop) => {
    setLatestSetName(loop.setName)
    setAddingLoopIds((loopIds) => [...loopIds, loop.id])
    await dispatch(addLoop({ loop, trackName: t(`loops.instruments.${loop.instrument}`) }))
    setAddingLoopIds((loopIds) => loopIds.filter((loopId) => loopId !== loop.id))
  }, [dispatch, t])

  if (loops.length === 0) {
    return (
      <EmptyState
        isScrollable
        title={t('loops.emptyTitle')}
        message={t('loops.emptyMessage')}
        actionLabel={t('catalog.clearFilters')}
        onAction={() => replaceFilters({})}
      />
    )
  }
  return (
    <View style={styles.list}>
      <List
        ref={listRef}
        data={loops}
        keyExtractor={getLoopId}
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <LoopRow
            loop={item}
            isPreviewing={item.id === previewedLoopId}
            isAdding={addingLoopIds.includes(item.id)}
            onPreview={handlePreview}
            onAdd={handleAdd}
          />
        )}
      />
      {latestSetName && latestSetName !== filters.setName && (
        <Banner
          icon='layers-triple-outline'
          message={t('loops.setHint', { setName: latestSetName })}
          actionLabel={t('loops.showSet')}
          onAction={() => replaceFilters({ setName: latestSetName })}
          style={styles.setHint}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  setHint: { marginHorizontal: spacing.lg, marginVertical: spacing.sm }
})

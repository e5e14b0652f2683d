import { MAX_NAME_LENGTH } from '@roomtone/domain/limits.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, useWindowDimensions } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getPlayheadMs, seekPlayback } from '#core/playback/thunks.js'
import { submitOperation } from '#core/project/thunks.js'
import { selectMarkers } from '#core/studio/selectors.js'
import { formatTime } from '#core/studio/time-format.js'
import { spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { ListRow } from '#views/components/common/list-row.js'
import { List } from '#views/components/common/list.js'
import { Menu } from '#views/components/common/menu.js'
import { PromptDialog } from '#views/components/common/prompt-dialog.js'
import { Sheet } from '#views/components/common/sheet.js'
import { Text } from '#views/components/common/text.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { SheetTransport } from './sheet-transport.js'
import { useAddMarker } from './use-add-marker.js'

const PREFERRED_HEIGHT = 440

function MarkerRow ({ marker, onOpenMenu }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  return (
    <View style={styles.row}>
      <ListRow
        title={marker.name}
        leading={<Text variant='smallStrong' color='warning' style={styles.time}>{formatTime(marker.positionMs)}</Text>}
        trailing={null}
        onPress={() => dispatch(seekPlayback(marker.positionMs))}
        style={styles.marker}
      />
      <IconButton
        icon='dots-horizontal'
        label={t('studio.markers.options', { name: marker.name })}
        color='textSecondary'
        onPress={() => onOpenMenu(marker)}
      />
    </View>
  )
}

export function MarkersSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const markers = useSelector(selectMarkers)
  const addMarkerAtPlayhead = useAddMarker()
  const isNarrow = useIsNarrowLayout()
  const { height } = useWindowDimensions()
  const [menuMarker, setMenuMarker] = useState(null)
  const [renamedMarker, setRenamedMarker] = useState(null)

  const updateMarker = (marker, fields) => dispatch(submitOperation({ type: 'updateMarker', markerId: marker.id, fields }))
  const menuItems = [
    { label: t('studio.markers.rename'), icon: 'pencil-outline', onPress: () => setRenamedMarker(menuMarker) },
    {
      label: t('studio.markers.move'),
      icon: 'ray-vertex',
      onPress: () => updateMarker(menuMarker, { positionMs: Math.round(dispatch(getPlayheadMs())) })
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => dispatch(submitOperation({ type: 'deleteMarker', markerId: menuMarker.id }))
    }
  ]

  function renameMarker (name) {
    updateMarker(renamedMarker, { name })
    setRenamedMarker(null)
  }

  const addButtonProps = { icon: 'plus', label: t('studio.markers.add'), onPress: addMarkerAtPlayhead }
  return (
    <Sheet
      title={t('studio.tools.markers')}
      isModal={false}
      isScrollable={markers.length === 0}
      isPadded={false}
      heightRatio={Math.min(1, PREFERRED_HEIGHT / height)}
      headerAccessory={isNarrow ? <IconButton {...addButtonProps} /> : <Button variant='ghost' size='compact' {...addButtonProps} />}
      footer={<SheetTransport />}
      onClose={closeSheet}
    >
      {markers.length === 0
        ? <EmptyState icon='flag-outline' title={t('studio.markers.emptyTitle')} message={t('studio.markers.emptyMessage')} />
        : (
          <List
            data={markers}
            keyExtractor={(marker) => marker.id}
            renderItem={({ item }) => <MarkerRow marker={item} onOpenMenu={setMenuMarker} />}
          />
          )}
      {menuMarker && <Menu title={menuMarker.name} items={menuItems} onClose={() => setMenuMarker(null)} />}
      {renamedMarker && (
        <PromptDialog
          title={t('studio.markers.renameTitle')}
          label={t('studio.markers.name')}
          initialValue={renamedMarker.name}
          maxLength={MAX_NAME_LENGTH}
          onSubmit={renameMarker}
          onClose={() => setRenamedMarker(null)}
        />
      )}
    </Sheet>
  )
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border
  },
  marker: { flex: 1 },
  time: { minWidth: 44 }
})

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPendingTakes } from '#core/group-recording/participant-selectors.js'
import { finalizePendingTake } from '#core/group-recording/thunks.js'
import { selectIsOwner } from '#core/project/selectors.js'
import { formatTime } from '#core/studio/time-format.js'
import { Button } from '#views/components/common/button.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { ListRow } from '#views/components/common/list-row.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

function PendingTakeRow ({ clip, backupMs }) {
  const { t } = useTranslation()
  const isOwner = useSelector(selectIsOwner)
  const finalize = useServerAction(finalizePendingTake)
  const hasBackup = backupMs > 0
  const button = (
    <Button
      variant='secondary'
      size='compact'
      label={t('groupRecording.pending.useBackup')}
      isLoading={finalize.isPending}
      onPress={() => finalize.mutate(clip)}
    />
  )
  return (
    <ListRow
      title={clip.name}
      description={hasBackup
        ? t('groupRecording.statuses.backedUp', { time: formatTime(backupMs) })
        : t('groupRecording.pending.noBackup')}
      trailing={isOwner && hasBackup ? button : null}
      style={styles.row}
    />
  )
}

/** Guests whose phones have not delivered their takes. The owner can use what they had backed up. */
export function PendingTakes () {
  const { t } = useTranslation()
  const pendingTakes = useSelector(selectPendingTakes)
  if (pendingTakes.length === 0) return null
  return (
    <FramedSection title={t('groupRecording.pending.title')} titleColor='warning'>
      {pendingTakes.map(({ clip, backupMs }) => <PendingTakeRow key={clip.id} clip={clip} backupMs={backupMs} />)}
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 60 }
})

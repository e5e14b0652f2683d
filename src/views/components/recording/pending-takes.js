import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPendingTakes } from '#core/group-recording/participant-selectors.js'
import { formatTime } from '#core/studio/time-format.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { ListRow } from '#views/components/common/list-row.js'
import { BackupButton } from './backup-button.js'

function PendingTakeRow ({ clip, backupMs }) {
  const { t } = useTranslation()
  return (
    <ListRow
      title={clip.name}
      description={backupMs > 0
        ? t('groupRecording.statuses.backedUp', { time: formatTime(backupMs) })
        : t('groupRecording.pending.noBackup')}
      action={<BackupButton clip={clip} backupMs={backupMs} />}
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

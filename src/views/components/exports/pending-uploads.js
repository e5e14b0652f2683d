import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { removeClips } from '#core/exports/thunks.js'
import { selectPendingTakes } from '#core/group-recording/participant-selectors.js'
import { formatTime } from '#core/studio/time-format.js'
import { retryUpload } from '#core/uploads/thunks.js'
import { spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { ListRow } from '#views/components/common/list-row.js'
import { BackupButton } from '#views/components/recording/backup-button.js'

/** Names the people whose audio an export has to wait for. */
export function PendingUploads ({ uploaders }) {
  const { t } = useTranslation()
  return (
    <FramedSection title={t('exports.pending.title')} titleColor='warning'>
      {uploaders.map((uploader) => <UploaderRow key={uploader.ownerId} uploader={uploader} />)}
    </FramedSection>
  )
}

function UploaderRow ({ uploader: { isSelf, ownerName, clipIds, failedAssetIds } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const backedUpTake = useSelector(selectPendingTakes).find(({ clip, backupMs }) => clipIds.includes(clip.id) && backupMs > 0)
  const name = isSelf ? t('exports.pending.self') : ownerName ?? t('exports.pending.unknown')
  const hasFailed = failedAssetIds.length > 0

  function describeUploads () {
    if (hasFailed) return t('exports.pending.failed')
    if (backedUpTake) return t('groupRecording.statuses.backedUp', { time: formatTime(backedUpTake.backupMs) })
    return t('exports.pending.clips', { count: clipIds.length })
  }

  function retryUploads () {
    for (const assetId of failedAssetIds) dispatch(retryUpload(assetId))
  }

  function confirmRemoval () {
    setIsConfirming(false)
    dispatch(removeClips(clipIds))
  }

  const actions = (
    <View style={styles.actions}>
      {backedUpTake && <BackupButton {...backedUpTake} />}
      {hasFailed && <Button variant='secondary' size='compact' label={t('common.retry')} onPress={retryUploads} />}
      <Button
        variant='secondary'
        size='compact'
        label={t('exports.pending.remove')}
        aria-label={t('exports.pending.removeLabel', { name })}
        onPress={() => setIsConfirming(true)}
      />
    </View>
  )
  return (
    <View style={styles.row}>
      <ListRow title={name} description={describeUploads()} style={styles.summary} />
      {actions}
      {isConfirming && (
        <ConfirmDialog
          title={t('exports.pending.removeTitle', { count: clipIds.length })}
          message={t('exports.pending.removeMessage')}
          confirmLabel={t('exports.pending.remove')}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { flexGrow: 1, flexBasis: 200 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs }
})

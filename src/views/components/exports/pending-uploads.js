import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { removeClips } from '#core/exports/thunks.js'
import { retryUpload } from '#core/uploads/thunks.js'
import { Button } from '#views/components/common/button.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { ListRow } from '#views/components/common/list-row.js'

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
  const name = isSelf ? t('exports.pending.self') : ownerName ?? t('exports.pending.unknown')
  const hasFailed = failedAssetIds.length > 0

  function retryUploads () {
    for (const assetId of failedAssetIds) dispatch(retryUpload(assetId))
  }

  function confirmRemoval () {
    setIsConfirming(false)
    dispatch(removeClips(clipIds))
  }

  const actions = (
    <>
      {hasFailed && <Button variant='secondary' size='compact' label={t('common.retry')} onPress={retryUploads} />}
      <Button
        variant='ghost'
        size='compact'
        label={t('exports.pending.remove')}
        aria-label={t('exports.pending.removeLabel', { name })}
        onPress={() => setIsConfirming(true)}
      />
    </>
  )
  return (
    <>
      <ListRow
        title={name}
        description={hasFailed ? t('exports.pending.failed') : t('exports.pending.clips', { count: clipIds.length })}
        trailing={actions}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('exports.pending.removeTitle', { count: clipIds.length })}
          message={t('exports.pending.removeMessage')}
          confirmLabel={t('exports.pending.remove')}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

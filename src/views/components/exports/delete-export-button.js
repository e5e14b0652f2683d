import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { deleteExport } from '#core/exports/thunks.js'
import { selectIsOwner } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

/** Deletes a ready export after a confirmation, and cancels any other at once. Hidden from those who may do neither. */
export function DeleteExportButton ({ exportDocument }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const canDelete = useSelector((state) => selectIsOwner(state) || selectUserId(state) === exportDocument.ownerId)
  const deletion = useServerAction(deleteExport, { onSettled: () => setIsConfirming(false) })
  const isFinished = exportDocument.state === 'ready' || exportDocument.state === 'failed'
  if (!canDelete) return null

  return (
    <>
      <IconButton
        icon={isFinished ? 'trash-can-outline' : 'close'}
        color='textSecondary'
        size={20}
        label={t(isFinished ? 'exports.delete' : 'exports.cancel')}
        disabled={deletion.isPending}
        onPress={() => exportDocument.state === 'ready' ? setIsConfirming(true) : deletion.mutate(exportDocument)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('exports.deleteTitle')}
          message={t('exports.deleteMessage')}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(exportDocument)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

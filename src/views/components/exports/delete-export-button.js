import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectCanDeleteExport } from '#core/exports/selectors.js'
import { deleteExport } from '#core/exports/thunks.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

/** Deletes a finished export, after a confirmation if it has a file. */
export function DeleteExportButton ({ exportDocument, style }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const canDelete = useSelector((state) => selectCanDeleteExport(state, exportDocument))
  const deletion = useServerAction(deleteExport, { onSettled: () => setIsConfirming(false) })
  if (!canDelete) return null

  return (
    <>
      <IconButton
        icon='trash-can-outline'
        color='textSecondary'
        size={20}
        label={t('exports.delete')}
        disabled={deletion.isPending}
        style={style}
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

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { isExportActive } from '@roomtone/domain/exports/options.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { getMixFile } from '#core/exports/export-list.js'
import { selectCanDeleteExport, selectExportableVersion } from '#core/exports/selectors.js'
import { deleteExport, requestExport } from '#core/exports/thunks.js'
import { noticeShown } from '#core/notices/slice.js'
import { Button } from '#views/components/common/button.js'
import { getErrorMessageKey, useServerAction } from '#views/hooks/use-server-action.js'
import { FileButtons } from './file-buttons.js'

export function ExportFooter ({ projectId, options, shownExport, onRequested }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOffline = useSelector(selectIsOffline)
  const version = useSelector(selectExportableVersion)
  const request = useServerAction(requestExport, {
    onSuccess: onRequested,
    onError: (error) => dispatch(noticeShown({
      messageKey: error.reason === 'exportLimit' ? 'exports.limit' : getErrorMessageKey(error),
      tone: 'error'
    }))
  })
  const buttonProps = { disabled: isOffline, isLoading: request.isPending, onPress: () => request.mutate({ projectId, ...options }) }

  if (shownExport === undefined) {
    const format = t(`exports.formats.${options.format}.name`)
    return <Button label={request.isPending ? t('exports.starting') : t('exports.start', { format })} {...buttonProps} />
  }
  if (isExportActive(shownExport)) return <CancelButton exportDocument={shownExport} />
  if (shownExport.state === 'failed') return <Button icon='refresh' label={t('common.retry')} {...buttonProps} />
  return (
    <>
      {shownExport.projectVersion !== version && (
        <Button variant='ghost' size='compact' label={t('exports.startLatest')} {...buttonProps} />
      )}
      <FileButtons key={shownExport.id} file={getMixFile(shownExport)} />
    </>
  )
}

function CancelButton ({ exportDocument }) {
  const { t } = useTranslation()
  const canCancel = useSelector((state) => selectCanDeleteExport(state, exportDocument))
  const { mutate, isPending } = useServerAction(deleteExport)
  return (
    <Button
      variant='secondary'
      label={t('exports.cancel')}
      disabled={!canCancel}
      isLoading={isPending}
      onPress={() => mutate(exportDocument)}
    />
  )
}

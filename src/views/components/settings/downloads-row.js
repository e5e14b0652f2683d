import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { clearAllDownloads, getAllDownloadedBytes } from '#core/account/downloads.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { ListRow } from '#views/components/common/list-row.js'
import { formatBytes } from '#views/format/bytes.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

export function DownloadsRow () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const { data: byteCount, refetch } = useQuery({
    queryKey: ['downloadedBytes'],
    queryFn: () => dispatch(getAllDownloadedBytes()),
    networkMode: 'always'
  })
  const clearing = useServerAction(clearAllDownloads, {
    async onSettled () {
      await refetch()
      setIsConfirming(false)
    }
  })
  return (
    <>
      <ListRow
        title={t('settings.downloads')}
        value={byteCount === undefined ? undefined : formatBytes(byteCount)}
        onPress={byteCount > 0 ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.clearDownloadsTitle')}
          message={t('settings.clearDownloadsMessage')}
          confirmLabel={t('settings.clearDownloads')}
          isLoading={clearing.isPending}
          onConfirm={() => clearing.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

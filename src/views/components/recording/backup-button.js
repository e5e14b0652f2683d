import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { finalizePendingTake } from '#core/group-recording/thunks.js'
import { selectIsOwner } from '#core/project/selectors.js'
import { Button } from '#views/components/common/button.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

/** Lets the owner replace a take that has not arrived with the part that was backed up. */
export function BackupButton ({ clip, backupMs }) {
  const { t } = useTranslation()
  const isOwner = useSelector(selectIsOwner)
  const finalization = useServerAction(finalizePendingTake)
  if (!isOwner || backupMs === 0) return null
  return (
    <Button
      variant='secondary'
      size='compact'
      label={t('groupRecording.pending.useBackup')}
      isLoading={finalization.isPending}
      onPress={() => finalization.mutate(clip)}
    />
  )
}

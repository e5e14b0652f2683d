import { useTranslation } from 'react-i18next'

import { leaveProject } from '#core/projects/thunks.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

export function LeaveProjectDialog ({ project, onClose }) {
  const { t } = useTranslation()
  const departure = useServerAction(leaveProject, { onSettled: onClose })
  return (
    <ConfirmDialog
      title={t('projectList.leaveTitle', { title: project.title })}
      message={t('projectList.leaveMessage')}
      confirmLabel={t('projectList.leave')}
      isLoading={departure.isPending}
      onConfirm={() => departure.mutate(project.id)}
      onClose={onClose}
    />
  )
}

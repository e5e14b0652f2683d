import { MAX_TITLE_LENGTH } from '@roomtone/domain/limits.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { deleteProject, renameProject } from '#core/projects/thunks.js'
import { selectUserId } from '#core/session/selectors.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { Menu } from '#views/components/common/menu.js'
import { PromptDialog } from '#views/components/common/prompt-dialog.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { LeaveProjectDialog } from './leave-project-dialog.js'

function RenameProjectDialog ({ project, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  function saveTitle (title) {
    dispatch(renameProject({ projectId: project.id, title }))
    onClose()
  }

  return (
    <PromptDialog
      title={t('projectList.renameTitle')}
      label={t('projectList.titleLabel')}
      initialValue={project.title}
      maxLength={MAX_TITLE_LENGTH}
      onSubmit={saveTitle}
      onClose={onClose}
    />
  )
}

function DeleteProjectDialog ({ project, onClose }) {
  const { t } = useTranslation()
  const deletion = useServerAction(deleteProject, { onSettled: onClose })
  return (
    <ConfirmDialog
      title={t('projectList.deleteTitle', { title: project.title })}
      message={t('projectList.deleteMessage')}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(project.id)}
      onClose={onClose}
    />
  )
}

const DIALOGS = { rename: RenameProjectDialog, delete: DeleteProjectDialog, leave: LeaveProjectDialog }

/** The menu for `menuProject`, and the dialog of the action chosen from it. */
export function ProjectActions ({ menuProject, onCloseMenu }) {
  const { t } = useTranslation()
  const userId = useSelector(selectUserId)
  const [action, setAction] = useState(null)

  if (action) {
    const ActionDialog = DIALOGS[action.name]
    return <ActionDialog project={action.project} onClose={() => setAction(null)} />
  }
  if (!menuProject) return null

  const createItem = (name, props) => ({
    label: t(`projectList.${name}`),
    onPress: () => setAction({ name, project: menuProject }),
    ...props
  })
  const items = [
    createItem('rename', { icon: 'pencil-outline' }),
    menuProject.ownerId === userId
      ? createItem('delete', { icon: 'trash-can-outline', isDestructive: true })
      : createItem('leave', { icon: 'exit-to-app', isDestructive: true })
  ]
  return <Menu title={menuProject.title} items={items} onClose={onCloseMenu} />
}

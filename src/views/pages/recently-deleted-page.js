import { DAY_MS, RETENTION_MS } from '@roomtone/domain/limits.js'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { noticeShown } from '#core/notices/slice.js'
import { selectDeletedProjects, selectProjectsStatus } from '#core/projects/selectors.js'
import { restoreProject } from '#core/projects/thunks.js'
import { Button } from '#views/components/common/button.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { ListRow } from '#views/components/common/list-row.js'
import { Text } from '#views/components/common/text.js'
import { ProjectCover } from '#views/components/projects/project-cover.js'
import { UnloadedList } from '#views/components/settings/unloaded-list.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { useServices } from '#views/hooks/use-services.js'
import { DetailLayout } from '#views/layouts/detail-layout.js'

function DeletedProjectRow ({ project }) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const dispatch = useDispatch()
  const restoration = useServerAction(restoreProject, {
    onSuccess: () => dispatch(noticeShown({
      messageKey: 'projectList.deleted.restored',
      values: { title: project.title },
      tone: 'success'
    }))
  })
  const remainingDayCount = Math.max(0, Math.ceil((project.deletedAt + RETENTION_MS - clock.getTimeMs()) / DAY_MS))
  return (
    <ListRow
      title={project.title}
      description={t('projectList.deleted.daysLeft', { count: remainingDayCount })}
      leading={<ProjectCover project={project} />}
      action={(
        <Button
          variant='secondary'
          size='compact'
          label={t('projectList.deleted.restore')}
          aria-label={t('projectList.deleted.restoreLabel', { title: project.title })}
          isLoading={restoration.isPending}
          onPress={() => restoration.mutate(project.id)}
        />
      )}
    />
  )
}

function DeletedProjects () {
  const { t } = useTranslation()
  const projects = useSelector(selectDeletedProjects)
  const status = useSelector(selectProjectsStatus)
  const explanation = t('projectList.deleted.explanation')

  if (status === 'loading') return <UnloadedList />
  if (projects.length === 0) return <EmptyState icon='trash-can-outline' title={t('projectList.deleted.emptyTitle')} message={explanation} />
  return (
    <>
      <Text variant='body' color='textSecondary'>{explanation}</Text>
      {projects.map((project) => <DeletedProjectRow key={project.id} project={project} />)}
    </>
  )
}

export function RecentlyDeletedPage () {
  const { t } = useTranslation()
  return <DetailLayout title={t('projectList.deleted.title')}><DeletedProjects /></DetailLayout>
}

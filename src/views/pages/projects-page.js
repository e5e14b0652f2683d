import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectProjects, selectProjectsStatus } from '#core/projects/selectors.js'
import { centeredContent, spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { ListSkeleton } from '#views/components/common/list-skeleton.js'
import { PageTitle } from '#views/components/common/page-title.js'
import { JoinProjectDialog } from '#views/components/members/join-project-dialog.js'
import { EmptyArrangement } from '#views/components/projects/empty-arrangement.js'
import { COVER_SIZE } from '#views/components/projects/project-cover.js'
import { ProjectList } from '#views/components/projects/project-list.js'

function ProjectsContent ({ onCreate, onJoin }) {
  const { t } = useTranslation()
  const projects = useSelector(selectProjects)
  const status = useSelector(selectProjectsStatus)
  const isOffline = useSelector(selectIsOffline)

  if (projects.length > 0) return <ProjectList projects={projects} />
  if (status === 'ready') {
    return (
      <EmptyState
        isScrollable
        illustration={<EmptyArrangement />}
        title={t('projectList.emptyTitle')}
        message={t('projectList.emptyMessage')}
        actionLabel={t('projectList.start')}
        onAction={onCreate}
      >
        <Button variant='ghost' label={t('projectList.haveInvite')} onPress={onJoin} />
      </EmptyState>
    )
  }
  if (isOffline) {
    return (
      <EmptyState
        isScrollable
        icon='cloud-off-outline'
        title={t('projectList.offlineTitle')}
        message={t('projectList.offlineMessage')}
        actionLabel={t('projectList.start')}
        onAction={onCreate}
      />
    )
  }
  return <ListSkeleton pictureSize={COVER_SIZE} style={styles.skeleton} />
}

export function ProjectsPage () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const isOffline = useSelector(selectIsOffline)
  const [isJoining, setIsJoining] = useState(false)
  const showNewProjectSheet = () => navigate('/projects/new')

  return (
    <View style={styles.page}>
      <PageTitle title={t('projectList.title')}>
        <IconButton icon='link-variant' color='textSecondary' label={t('members.join.title')} onPress={() => setIsJoining(true)} />
        <Button size='compact' icon='plus' label={t('projectList.new')} onPress={showNewProjectSheet} />
      </PageTitle>
      {isOffline && <Banner icon='cloud-off-outline' message={t('projectList.offlineBanner')} style={styles.banner} />}
      <ProjectsContent onCreate={showNewProjectSheet} onJoin={() => setIsJoining(true)} />
      {isJoining && <JoinProjectDialog onClose={() => setIsJoining(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { ...centeredContent, flex: 1 },
  skeleton: { padding: spacing.lg },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md }
})

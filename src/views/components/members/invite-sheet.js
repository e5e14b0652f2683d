import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOffline } from '#core/connection/slice.js'
import { watchOpenInvites } from '#core/invites/thunks.js'
import { selectIsOwner, selectProject } from '#core/project/selectors.js'
import { selectIsProjectOnServer } from '#core/sync/selectors.js'
import { spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { LoadingRegion } from '#views/components/common/loading-region.js'
import { Sheet } from '#views/components/common/sheet.js'
import { Skeleton } from '#views/components/common/skeleton.js'
import { Text } from '#views/components/common/text.js'
import { LeaveProjectDialog } from '#views/components/projects/leave-project-dialog.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { EmailInviteForm } from './email-invite-form.js'
import { InviteLinkSection } from './invite-link-section.js'
import { MemberList } from './member-list.js'

function OwnerContent ({ project }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOffline = useSelector(selectIsOffline)
  const isOnServer = useSelector((state) => selectIsProjectOnServer(state, project.id))
  const [invites, setInvites] = useState(null)
  const isLoaded = invites !== null

  // The rules deny the query until the server has the project.
  useEffect(() => {
    if (isOnServer) return dispatch(watchOpenInvites(project.id, setInvites))
  }, [dispatch, isOnServer, project.id])

  return (
    <>
      {isOffline && <Banner icon='cloud-off-outline' message={t('members.offline')} />}
      {isLoaded && <EmailInviteForm projectId={project.id} />}
      {isLoaded && <InviteLinkSection project={project} linkInvites={invites.filter((invite) => !invite.email)} />}
      {!isLoaded && !isOffline && <LoadingRegion style={styles.skeleton}><Skeleton height={70} /><Skeleton height={72} /></LoadingRegion>}
      <MemberList projectId={project.id} emailInvites={invites?.filter((invite) => invite.email) ?? []} />
    </>
  )
}

function EditorContent ({ project }) {
  const { t } = useTranslation()
  const [isLeaving, setIsLeaving] = useState(false)
  return (
    <>
      <Text variant='body' color='textSecondary'>{t('members.ownerOnly')}</Text>
      <MemberList projectId={project.id} emailInvites={[]} />
      <Button variant='danger' icon='exit-to-app' label={t('projectList.leave')} onPress={() => setIsLeaving(true)} />
      {isLeaving && <LeaveProjectDialog project={project} onClose={() => setIsLeaving(false)} />}
    </>
  )
}

export function InviteSheet () {
  const { t } = useTranslation()
  const closeSheet = useCloseSheet()
  const project = useSelector(selectProject)
  const isOwner = useSelector(selectIsOwner)
  if (!project) return null
  return (
    <Sheet title={t(isOwner ? 'members.title' : 'members.editorTitle')} onClose={closeSheet}>
      {isOwner ? <OwnerContent project={project} /> : <EditorContent project={project} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg }
})

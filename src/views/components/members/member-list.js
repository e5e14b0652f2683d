import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { removeMember, revokeInvite } from '#core/invites/thunks.js'
import { selectIsOwner, selectMembers } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { Avatar } from '#views/components/common/avatar.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Icon } from '#views/components/common/icon.js'
import { ListRow } from '#views/components/common/list-row.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { useStyles } from '#views/hooks/use-theme.js'

const AVATAR_SIZE = 32

function MemberRow ({ projectId, member }) {
  const { t } = useTranslation()
  const isCurrentUser = useSelector(selectUserId) === member.userId
  const canRemove = useSelector(selectIsOwner) && !isCurrentUser
  const [isConfirming, setIsConfirming] = useState(false)
  const removal = useServerAction(removeMember, { onSettled: () => setIsConfirming(false) })
  const name = member.displayName
  return (
    <>
      <ListRow
        title={isCurrentUser ? t('members.you', { name }) : name}
        value={t(`members.roles.${member.role}`)}
        leading={<Avatar name={name} colorIndex={member.colorIndex} size={AVATAR_SIZE} />}
        trailing={canRemove && (
          <IconButton
            icon='close'
            size={20}
            color='textSecondary'
            label={t('members.removeLabel', { name })}
            onPress={() => setIsConfirming(true)}
          />
        )}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('members.removeTitle', { name })}
          message={t('members.removeMessage')}
          confirmLabel={t('members.remove')}
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate({ projectId, userId: member.userId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

function PendingInviteRow ({ invite }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const revocation = useServerAction(revokeInvite)
  return (
    <ListRow
      title={invite.email}
      titleColor='textSecondary'
      titleLineCount={1}
      value={t('members.pending')}
      leading={<View style={styles.placeholder}><Icon name='email-outline' size={16} color='textSecondary' /></View>}
      trailing={(
        <IconButton
          icon='close'
          size={20}
          color='textSecondary'
          label={t('members.revokeLabel', { email: invite.email })}
          disabled={revocation.isPending}
          onPress={() => revocation.mutate(invite.id)}
        />
      )}
    />
  )
}

export function MemberList ({ projectId, emailInvites }) {
  const { t } = useTranslation()
  const members = useSelector(selectMembers)
  return (
    <FramedSection title={t('members.listTitle', { count: members.length })}>
      {members.map((member) => <MemberRow key={member.userId} projectId={projectId} member={member} />)}
      {emailInvites.map((invite) => <PendingInviteRow key={invite.id} invite={invite} />)}
    </FramedSection>
  )
}

const createStyles = ({ colors }) => ({
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary
  }
})

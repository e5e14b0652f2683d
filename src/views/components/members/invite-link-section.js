import { DAY_MS } from '@roomtone/domain/limits.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { createInvite, revokeInvite } from '#core/invites/thunks.js'
import { noticeShown } from '#core/notices/slice.js'
import { spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Text } from '#views/components/common/text.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { useServices } from '#views/hooks/use-services.js'
import { getInviteErrorKey } from './invite-errors.js'

function LinkRow ({ title, description, children }) {
  const isNarrow = useIsNarrowLayout()
  return (
    <View style={styles.row}>
      <View style={isNarrow ? styles.fullWidthText : styles.text}>
        <Text variant='smallStrong'>{title}</Text>
        <Text variant='caption' color='textSecondary'>{description}</Text>
      </View>
      {children}
    </View>
  )
}

function OpenLinkRow ({ project, invite }) {
  const { t } = useTranslation()
  const { clipboard, share, clock } = useServices()
  const dispatch = useDispatch()
  const revocation = useServerAction(revokeInvite)
  const remainingDayCount = Math.max(1, Math.round((invite.expiresAt - clock.getTimeMs()) / DAY_MS))

  async function copyLink () {
    await clipboard.setText(invite.url)
    dispatch(noticeShown({ messageKey: 'members.linkCopied', tone: 'success' }))
  }

  const shareLink = () => share.shareText({ title: project.title, text: t('members.shareText', { title: project.title, url: invite.url }) })

  return (
    <LinkRow title={t('members.linkAccess')} description={t('members.expiresIn', { count: remainingDayCount })}>
      <IconButton icon='content-copy' size={20} label={t('members.copyLink')} onPress={copyLink} />
      <IconButton icon='export-variant' size={20} label={t('members.shareLink')} onPress={shareLink} />
      <IconButton
        icon='close'
        size={20}
        color='textSecondary'
        label={t('members.revokeLink')}
        disabled={revocation.isPending}
        onPress={() => revocation.mutate(invite.id)}
      />
    </LinkRow>
  )
}

export function InviteLinkSection ({ project, linkInvites }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const creation = useServerAction(createInvite, {
    onError: (error) => dispatch(noticeShown({ messageKey: getInviteErrorKey(error), tone: 'error' }))
  })
  return (
    <FramedSection title={t('members.link')}>
      {linkInvites.map((invite) => <OpenLinkRow key={invite.id} project={project} invite={invite} />)}
      {linkInvites.length === 0 && (
        <LinkRow title={t('members.noLink')} description={t('members.linkLifetime')}>
          <Button
            variant='secondary'
            size='compact'
            label={t('members.createLink')}
            isLoading={creation.isPending}
            onPress={() => creation.mutate({ projectId: project.id })}
          />
        </LinkRow>
      )}
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: spacing.xs },
  text: { flex: 1, marginRight: spacing.xs },
  fullWidthText: { width: '100%', marginBottom: spacing.xs }
})

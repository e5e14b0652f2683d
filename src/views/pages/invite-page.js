import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { inviteDismissed } from '#core/invites/slice.js'
import { acceptInvite } from '#core/invites/thunks.js'
import { centeredContent, spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { ScrollPage } from '#views/components/common/scroll-page.js'
import { Skeleton } from '#views/components/common/skeleton.js'
import { Text } from '#views/components/common/text.js'
import { InviteOutcome } from '#views/components/members/invite-outcome.js'
import { VerifyEmailActions } from '#views/components/members/verify-email-actions.js'
import { SignOutControl } from '#views/components/settings/sign-out-control.js'
import { useBackHandler } from '#views/hooks/use-back-handler.js'

export function InvitePage ({ token }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { data: result, isError, isFetching, refetch } = useQuery({
    queryKey: ['acceptInvite', token],
    queryFn: () => dispatch(acceptInvite(token)),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0
  })
  const outcome = isError ? 'unreachable' : result?.outcome

  function closeInvite (nextPath) {
    navigate(nextPath, { replace: true })
    dispatch(inviteDismissed())
  }

  useBackHandler(() => closeInvite('/projects'))

  return (
    <SafeAreaView style={styles.page}>
      <ScrollPage contentStyle={styles.content}>
        <View style={styles.outcome}>
          {outcome
            ? <InviteOutcome key={outcome} outcome={outcome} title={result?.title} />
            : (
              <>
                <Skeleton width={44} height={44} />
                <Skeleton width='70%' height={34} />
                <Text variant='body' color='textSecondary'>{t('members.join.opening')}</Text>
              </>
              )}
        </View>
        {['joined', 'alreadyMember'].includes(outcome) && (
          <Button label={t('members.join.openProject')} onPress={() => closeInvite(`/projects/${result.projectId}`)} />
        )}
        {outcome === 'unreachable' && <Button label={t('common.retry')} isLoading={isFetching} onPress={() => refetch()} />}
        {outcome === 'unverifiedAddress' && <VerifyEmailActions isChecking={isFetching} onCheck={() => refetch()} />}
        {outcome === 'wrongAddress' && (
          <SignOutControl renderTrigger={(onPress) => <Button label={t('members.join.switchAccount')} onPress={onPress} />} />
        )}
        <Button variant='secondary' label={t('members.join.goToProjects')} onPress={() => closeInvite('/projects')} />
      </ScrollPage>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { ...centeredContent, gap: spacing.sm, padding: spacing.xl },
  outcome: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.xl }
})

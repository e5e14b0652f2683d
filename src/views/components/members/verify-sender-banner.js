import { useTranslation } from 'react-i18next'

import { sendVerificationEmail } from '#core/invites/thunks.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

/** Explains that only a verified address can send invites by e-mail, and offers to verify it. */
export function VerifySenderBanner () {
  const { t } = useTranslation()
  const verification = useServerAction(sendVerificationEmail)
  return (
    <>
      {verification.isSuccess
        ? <Banner tone='success' message={t('members.senderVerificationSent')} />
        : <Banner tone='warning' icon='email-alert-outline' message={t('members.senderUnverified')} />}
      <Button
        variant='secondary'
        label={t(verification.isSuccess ? 'members.resendVerification' : 'members.sendVerification')}
        isLoading={verification.isPending}
        onPress={() => verification.mutate()}
      />
    </>
  )
}

import { useTranslation } from 'react-i18next'

import { sendVerificationEmail } from '#core/invites/thunks.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

export function VerifyEmailActions ({ isChecking, onCheck }) {
  const { t } = useTranslation()
  const verification = useServerAction(sendVerificationEmail)
  const sendButtonProps = { isLoading: verification.isPending, onPress: () => verification.mutate() }
  const checkButtonProps = { label: t('members.join.verified'), isLoading: isChecking, onPress: onCheck }

  if (!verification.isSuccess) {
    return (
      <>
        <Button label={t('members.join.sendVerification')} {...sendButtonProps} />
        <Button variant='secondary' {...checkButtonProps} />
      </>
    )
  }
  return (
    <>
      <Banner tone='success' message={t('members.join.verificationSent')} />
      <Button {...checkButtonProps} />
      <Button variant='secondary' label={t('account.sendAgain')} {...sendButtonProps} />
    </>
  )
}

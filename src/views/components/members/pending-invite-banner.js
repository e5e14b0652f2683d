import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectPendingInviteToken } from '#core/invites/slice.js'
import { Banner } from '#views/components/common/banner.js'

export function PendingInviteBanner () {
  const { t } = useTranslation()
  const token = useSelector(selectPendingInviteToken)
  return token !== null && <Banner icon='email-outline' message={t('members.join.signInFirst')} />
}

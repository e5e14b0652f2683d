import dayjs from 'dayjs'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectIsEntitled, selectSubscription, selectSubscriptionStatus } from '#core/subscription/selectors.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { ListRow } from '#views/components/common/list-row.js'
import { useServices } from '#views/hooks/use-services.js'

const STATUS_COLORS = { active: 'success', grace: 'warning', expired: 'accent', none: 'textSecondary' }

function RenewalRow () {
  const { t } = useTranslation()
  const { billing } = useServices()
  const { status, willRenew, expiresAt } = useSelector(selectSubscription)
  const isInGrace = status === 'grace'
  return (
    <ListRow
      title={t(willRenew && !isInGrace ? 'subscription.renews' : 'subscription.ends')}
      description={t(isInGrace ? 'subscription.fixPayment' : 'subscription.manage')}
      value={dayjs(expiresAt).format('D MMM YYYY')}
      onPress={() => billing.openManagement()}
    />
  )
}

export function SubscriptionSection () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const status = useSelector(selectSubscriptionStatus)
  const isEntitled = useSelector(selectIsEntitled)
  return (
    <FramedSection title={t('subscription.title')}>
      <ListRow
        title={t('subscription.productName')}
        value={t(`subscription.statuses.${status}`)}
        valueColor={STATUS_COLORS[status]}
        onPress={isEntitled ? undefined : () => navigate('/settings/subscribe')}
      />
      {isEntitled && <RenewalRow />}
    </FramedSection>
  )
}

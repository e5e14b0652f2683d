import { useTranslation } from 'react-i18next'

import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { EmptyState } from './empty-state.js'

export function ErrorState ({ title, message, icon = 'alert-circle-outline', onRetry, ...props }) {
  const { t } = useTranslation()
  const heading = title ?? t('common.errorTitle')
  useAnnouncement(heading)
  return (
    <EmptyState
      icon={icon}
      iconColor='accent'
      title={heading}
      message={message}
      actionLabel={onRetry && t('common.retry')}
      onAction={onRetry}
      {...props}
    />
  )
}

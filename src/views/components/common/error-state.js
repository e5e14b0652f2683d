import { useTranslation } from 'react-i18next'

import { EmptyState } from './empty-state.js'

export function ErrorState ({ title, message, icon = 'alert-circle-outline', onRetry, style }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={icon}
      iconColor='accent'
      title={title ?? t('common.errorTitle')}
      message={message}
      actionLabel={onRetry && t('common.retry')}
      onAction={onRetry}
      style={style}
    />
  )
}

import { useTranslation } from 'react-i18next'

import { ErrorState } from '#views/components/common/error-state.js'

export function CrashScreen ({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return <ErrorState isScrollable message={t('common.crashMessage')} onRetry={resetErrorBoundary} />
}

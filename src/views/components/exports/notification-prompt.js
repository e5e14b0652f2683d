import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getNotificationPermission, requestNotificationPermission } from '#core/notifications/thunks.js'
import { Banner } from '#views/components/common/banner.js'

/** Offers a notification while an export runs, unless the user has already decided. */
export function NotificationPrompt () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [permission, setPermission] = useState(null)

  useEffect(() => {
    dispatch(getNotificationPermission()).then(setPermission)
  }, [dispatch])

  if (permission !== 'undetermined') return null
  return (
    <Banner
      icon='bell-outline'
      message={t('exports.notifyPrompt')}
      actionLabel={t('exports.notifyAction')}
      onAction={() => dispatch(requestNotificationPermission()).then(setPermission)}
    />
  )
}

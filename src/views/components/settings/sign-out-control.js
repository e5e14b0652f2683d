import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectHasUnsentWork } from '#core/account/selectors.js'
import { signOut } from '#core/session/thunks.js'
import { Dialog } from '#views/components/common/dialog.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

/** Renders `renderTrigger(onPress)`, which signs out, after a warning if there is unsent work. */
export function SignOutControl ({ renderTrigger }) {
  const { t } = useTranslation()
  const hasUnsentWork = useSelector(selectHasUnsentWork)
  const [isWarningVisible, setIsWarningVisible] = useState(false)
  const { mutate: confirmSignOut } = useServerAction(signOut)
  const hideWarning = () => setIsWarningVisible(false)
  return (
    <>
      {renderTrigger(() => hasUnsentWork ? setIsWarningVisible(true) : confirmSignOut())}
      {isWarningVisible && (
        <Dialog
          icon='cloud-upload-outline'
          title={t('settings.unsentTitle')}
          message={t('settings.unsentMessage')}
          actions={[
            { label: t('settings.staySignedIn'), onPress: hideWarning },
            { label: t('settings.signOutAnyway'), onPress: () => confirmSignOut() }
          ]}
          onClose={hideWarning}
        />
      )}
    </>
  )
}

import { useTranslation } from 'react-i18next'

import { Dialog } from './dialog.js'

export function ConfirmDialog ({ title, message, confirmLabel, cancelLabel, isLoading, onConfirm, onClose }) {
  const { t } = useTranslation()
  const actions = [
    { label: confirmLabel, onPress: onConfirm, isLoading },
    { label: cancelLabel ?? t('common.cancel'), onPress: onClose }
  ]
  return <Dialog title={title} message={message} actions={actions} onClose={onClose} />
}

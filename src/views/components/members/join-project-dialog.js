import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { inviteReceived } from '#core/invites/slice.js'
import { PromptDialog } from '#views/components/common/prompt-dialog.js'

const MAX_PASTED_LENGTH = 500

export function JoinProjectDialog ({ onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  function submitCode (code) {
    onClose()
    dispatch(inviteReceived(code))
  }

  return (
    <PromptDialog
      title={t('members.join.title')}
      message={t('members.join.message')}
      label={t('members.join.codeLabel')}
      submitLabel={t('members.join.submit')}
      maxLength={MAX_PASTED_LENGTH}
      autoCapitalize='none'
      autoCorrect={false}
      onSubmit={submitCode}
      onClose={onClose}
    />
  )
}

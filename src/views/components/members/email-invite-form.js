import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { createInvite } from '#core/invites/thunks.js'
import { noticeShown } from '#core/notices/slice.js'
import { emailFormSchema } from '#core/session/form-schemas.js'
import { spacing } from '#styles/spacing.js'
import { EmailField } from '#views/components/account/email-field.js'
import { Button } from '#views/components/common/button.js'
import { Text } from '#views/components/common/text.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { getInviteErrorKey } from './invite-errors.js'
import { VerifySenderBanner } from './verify-sender-banner.js'

export function EmailInviteForm ({ projectId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isNarrow = useIsNarrowLayout()
  const [isSenderUnverified, setIsSenderUnverified] = useState(false)
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' }
  })

  const sendInvite = handleSubmit(async ({ email }) => {
    setIsSenderUnverified(false)
    try {
      await dispatch(createInvite({ projectId, email }))
      dispatch(noticeShown({ messageKey: 'members.inviteSent', values: { email }, tone: 'success' }))
      reset()
    } catch (error) {
      if (error.reason === 'senderUnverified') setIsSenderUnverified(true)
      else setError('email', { message: getInviteErrorKey(error) })
    }
  })

  return (
    <View style={styles.form}>
      <Text aria-hidden variant='label' color='textSecondary'>{t('members.byEmail')}</Text>
      <View style={[styles.controls, !isNarrow && styles.row]}>
        <EmailField
          isLabelHidden
          control={control}
          placeholder={t('members.emailHint')}
          autoComplete='off'
          enterKeyHint='send'
          onSubmitEditing={sendInvite}
          style={!isNarrow && styles.field}
        />
        <Button label={t('members.send')} isLoading={formState.isSubmitting} onPress={sendInvite} />
      </View>
      {isSenderUnverified && <VerifySenderBanner />}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: 6 },
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1 }
})

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { MAX_DISPLAY_NAME_LENGTH } from '#core/session/form-schemas.js'
import { selectUser } from '#core/session/selectors.js'
import { changeDisplayName } from '#core/session/thunks.js'
import { spacing } from '#styles/spacing.js'
import { Avatar } from '#views/components/common/avatar.js'
import { Button } from '#views/components/common/button.js'
import { PromptDialog } from '#views/components/common/prompt-dialog.js'
import { Text } from '#views/components/common/text.js'
import { getErrorMessageKey, useServerAction } from '#views/hooks/use-server-action.js'

function EditNameDialog ({ displayName, onClose }) {
  const { t } = useTranslation()
  const saving = useServerAction(changeDisplayName, { onSuccess: onClose, onError: undefined })
  return (
    <PromptDialog
      title={t('settings.editProfile')}
      label={t('account.name')}
      initialValue={displayName}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      error={saving.error && t(getErrorMessageKey(saving.error))}
      isLoading={saving.isPending}
      onSubmit={saving.mutate}
      onClose={onClose}
    />
  )
}

export function ProfileSummary () {
  const { t } = useTranslation()
  const { displayName, email } = useSelector(selectUser)
  const [isEditing, setIsEditing] = useState(false)
  return (
    <View style={styles.row}>
      <Avatar name={displayName} size={56} />
      <View style={styles.text}>
        <Text variant='title' numberOfLines={1}>{displayName}</Text>
        <Text variant='caption' color='textSecondary' numberOfLines={1} ellipsizeMode='middle'>{email}</Text>
      </View>
      <Button
        variant='secondary'
        size='compact'
        label={t('settings.edit')}
        aria-label={t('settings.editProfile')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EditNameDialog displayName={displayName} onClose={() => setIsEditing(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 }
})

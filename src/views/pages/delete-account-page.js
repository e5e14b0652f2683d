import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { DELETE_CONFIRMATION, deleteAccount } from '#core/account/thunks.js'
import { selectIsEntitled } from '#core/subscription/selectors.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { Icon } from '#views/components/common/icon.js'
import { ListRow } from '#views/components/common/list-row.js'
import { TextField } from '#views/components/common/text-field.js'
import { Text } from '#views/components/common/text.js'
import { getErrorMessageKey, useServerAction } from '#views/hooks/use-server-action.js'
import { useServices } from '#views/hooks/use-services.js'
import { DetailLayout } from '#views/layouts/detail-layout.js'

const CONSEQUENCE_ICONS = {
  projects: 'view-agenda-outline',
  recordings: 'microphone-outline',
  messages: 'message-outline',
  device: 'cellphone'
}

export function DeleteAccountPage () {
  const { t } = useTranslation()
  const { billing } = useServices()
  const isEntitled = useSelector(selectIsEntitled)
  const [confirmation, setConfirmation] = useState('')
  const deletion = useServerAction(deleteAccount, { onError: undefined })

  return (
    <DetailLayout title={t('settings.deletion.title')}>
      <Text variant='body'>{t('settings.deletion.introduction')}</Text>
      <FramedSection title={t('settings.deletion.consequencesTitle')}>
        {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            title={t(`settings.deletion.${name}.title`)}
            description={t(`settings.deletion.${name}.description`)}
            leading={<Icon name={icon} color='textSecondary' />}
          />
        ))}
      </FramedSection>
      <Banner
        tone='warning'
        message={t('settings.deletion.subscription')}
        actionLabel={isEntitled ? t('settings.deletion.openStore') : undefined}
        onAction={() => billing.openManagement()}
      />
      <TextField
        label={t('settings.deletion.confirmationLabel', { word: DELETE_CONFIRMATION })}
        error={deletion.error && t(getErrorMessageKey(deletion.error))}
        autoCapitalize='characters'
        autoCorrect={false}
        value={confirmation}
        onChangeText={setConfirmation}
      />
      <Button
        label={t('settings.deletion.confirm')}
        disabled={confirmation.trim() !== DELETE_CONFIRMATION}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </DetailLayout>
  )
}

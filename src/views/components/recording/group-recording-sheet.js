import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectActiveRecording, selectJoinedRecordingId } from '#core/group-recording/selectors.js'
import { joinGroupRecording } from '#core/group-recording/thunks.js'
import { selectMembers, selectOpenProjectId } from '#core/project/selectors.js'
import { selectIsProjectOnServer } from '#core/sync/selectors.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { Icon } from '#views/components/common/icon.js'
import { ListRow } from '#views/components/common/list-row.js'
import { Sheet } from '#views/components/common/sheet.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { useServices } from '#views/hooks/use-services.js'

import { PendingTakes } from './pending-takes.js'

const STEP_ICONS = { invite: 'account-multiple-outline', headphones: 'headphones', backup: 'cloud-upload-outline' }

export function GroupRecordingSheet () {
  const { t } = useTranslation()
  const { clock } = useServices()
  const openSheet = useOpenSheet()
  const closeSheet = useCloseSheet()
  const projectId = useSelector(selectOpenProjectId)
  const isOffline = useSelector(selectIsOffline)
  const isOnServer = useSelector((state) => selectIsProjectOnServer(state, projectId))
  const isAlone = useSelector(selectMembers).length < 2
  const isActive = useSelector((state) => selectActiveRecording(state, clock.getTimeMs()) !== null)
  const isJoined = useSelector(selectJoinedRecordingId) !== null
  const join = useServerAction(joinGroupRecording, { onSuccess: (hasJoined) => hasJoined && closeSheet() })

  const footer = isJoined
    ? <Button label={t('groupRecording.sheet.return')} onPress={closeSheet} />
    : (
      <Button
        icon='microphone'
        label={t(isActive ? 'groupRecording.invitation.join' : 'groupRecording.sheet.open')}
        disabled={isOffline || !isOnServer}
        isLoading={join.isPending}
        onPress={() => join.mutate()}
      />
      )

  return (
    <Sheet title={t('groupRecording.sheet.title')} onClose={closeSheet} footer={footer}>
      {isOffline && <Banner tone='warning' icon='cloud-off-outline' message={t('groupRecording.sheet.offline')} />}
      {isAlone && !isOffline && (
        <Banner
          message={t('groupRecording.sheet.alone')}
          actionLabel={t('groupRecording.sheet.invite')}
          onAction={() => openSheet('invite')}
        />
      )}
      {!isActive && <PendingTakes />}
      <FramedSection title={t('groupRecording.sheet.howItWorks')}>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <ListRow
            key={step}
            leading={<Icon name={icon} />}
            title={t(`groupRecording.steps.${step}.title`)}
            description={t(`groupRecording.steps.${step}.description`)}
          />
        ))}
      </FramedSection>
    </Sheet>
  )
}

import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectPeers } from '#core/group-recording/participant-selectors.js'
import { selectCountdownSeconds, selectGroupPhase, selectIsMuted } from '#core/group-recording/selectors.js'
import { selectMembers } from '#core/project/selectors.js'
import { selectIsSpeakerOutput } from '#core/recording/selectors.js'
import { selectUser } from '#core/session/selectors.js'
import { formatTime } from '#core/studio/time-format.js'
import { spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'
import { StatusText } from '#views/components/common/status-text.js'
import { Text } from '#views/components/common/text.js'
import { useInputLevel, useTalkbackLevel } from '#views/hooks/use-engine-status.js'

import { GroupActions } from './group-actions.js'
import { ParticipantRow } from './participant-row.js'
import { RecordingWarning } from './recording-warning.js'

const WARNING_STATUSES = ['reconnecting', 'disconnected', 'noTalkback', 'noTalkbackRecording', 'offline', 'offlineRecording']
const OWN_STATUSES = { joining: 'joining', waiting: 'microphoneCheck', countdown: 'ready', recording: 'saved' }

function selectOwnStatus (state) {
  const phase = selectGroupPhase(state)
  if (selectIsMuted(state)) return 'muted'
  if (selectIsOffline(state)) return phase === 'recording' ? 'offlineRecording' : 'offline'
  return OWN_STATUSES[phase]
}

function OwnRow () {
  const { t } = useTranslation()
  const level = useInputLevel()
  const user = useSelector(selectUser)
  const member = useSelector(selectMembers).find(({ userId }) => userId === user.uid) ?? user
  const status = useSelector(selectOwnStatus)
  return (
    <ParticipantRow
      member={member}
      title={t('groupRecording.you')}
      status={t(`groupRecording.statuses.${status}`)}
      isWarning={WARNING_STATUSES.includes(status)}
      level={level}
    />
  )
}

function PeerRow ({ peer }) {
  const { t } = useTranslation()
  const level = useTalkbackLevel(peer.userId)
  const status = useSelector(selectIsOffline) ? 'unknown' : peer.status
  return (
    <ParticipantRow
      member={peer}
      title={peer.displayName}
      status={t(`groupRecording.statuses.${status}`, { time: formatTime(peer.backupMs) })}
      isWarning={WARNING_STATUSES.includes(status)}
      level={level}
    />
  )
}

export function GroupControls () {
  const { t } = useTranslation()
  const peers = useSelector(selectPeers)
  const phase = useSelector(selectGroupPhase)
  const countdownSeconds = useSelector(selectCountdownSeconds)
  const isSpeakerOutput = useSelector(selectIsSpeakerOutput)
  return (
    <>
      {phase === 'countdown' && (
        <StatusText role='alert' variant='display' color='accent' style={styles.countdown}>
          {t('groupRecording.countdown', { seconds: countdownSeconds })}
        </StatusText>
      )}
      <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
        <RecordingWarning />
        {isSpeakerOutput && <Banner tone='warning' icon='headphones' message={t('groupRecording.useHeadphones')} style={styles.banner} />}
        <OwnRow />
        {peers.map((peer) => <PeerRow key={peer.userId} peer={peer} />)}
        {phase === 'waiting' && peers.length === 0 && (
          <Text variant='bodySmall' color='textSecondary' style={styles.banner}>{t('groupRecording.waitingForOthers')}</Text>
        )}
      </ScrollView>
      <GroupActions phase={phase} />
    </>
  )
}

const styles = StyleSheet.create({
  countdown: { marginTop: spacing.md, textAlign: 'center' },
  list: { paddingHorizontal: spacing.lg },
  banner: { marginTop: spacing.sm }
})

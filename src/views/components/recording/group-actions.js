import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsMuted } from '#core/group-recording/selectors.js'
import { muteToggled } from '#core/group-recording/slice.js'
import { leaveGroupRecording, startGroupCountdown } from '#core/group-recording/thunks.js'
import { spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { useAddMarker } from '#views/components/studio/use-add-marker.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

function ActionButton (props) {
  return <Button variant='secondary' size='compact' style={styles.button} {...props} />
}

function LobbyActions ({ canStart }) {
  const { t } = useTranslation()
  const leave = useServerAction(leaveGroupRecording)
  const start = useServerAction(startGroupCountdown)
  return (
    <View style={styles.row}>
      <ActionButton label={t('groupRecording.leave')} isLoading={leave.isPending} onPress={() => leave.mutate()} />
      <ActionButton
        variant='primary'
        label={t('groupRecording.start')}
        disabled={!canStart}
        isLoading={start.isPending}
        onPress={() => start.mutate()}
      />
    </View>
  )
}

function TakeActions ({ canAddMarker }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const addMarker = useAddMarker()
  const isMuted = useSelector(selectIsMuted)
  return (
    <View style={styles.row}>
      <ActionButton
        variant={isMuted ? 'danger' : 'secondary'}
        icon={isMuted ? 'microphone' : 'microphone-off'}
        label={t(isMuted ? 'groupRecording.unmute' : 'groupRecording.mute')}
        onPress={() => dispatch(muteToggled())}
      />
      <ActionButton icon='flag-outline' label={t('groupRecording.addMarker')} disabled={!canAddMarker} onPress={addMarker} />
    </View>
  )
}

export function GroupActions ({ phase }) {
  const isInLobby = phase === 'joining' || phase === 'waiting'
  return isInLobby ? <LobbyActions canStart={phase === 'waiting'} /> : <TakeActions canAddMarker={phase === 'recording'} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.xs }
})

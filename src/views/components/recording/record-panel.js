import { useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsGroupRecording, selectJoinedRecordingId } from '#core/group-recording/selectors.js'
import { selectIsRecordPanelOpen } from '#core/recording/selectors.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { GroupControls } from './group-controls.js'
import { SoloControls } from './solo-controls.js'

const MAX_HEIGHT_RATIO = 0.45

export function RecordPanel () {
  const styles = useStyles(createStyles)
  const { height } = useWindowDimensions()
  const isOpen = useSelector(selectIsRecordPanelOpen)
  const isInGroup = useSelector(selectJoinedRecordingId) !== null
  const isSavingGroupTake = useSelector(selectIsGroupRecording) && !isInGroup
  if (!isOpen || isSavingGroupTake) return null
  return (
    <View style={[styles.panel, { maxHeight: height * MAX_HEIGHT_RATIO }]}>
      {isInGroup ? <GroupControls /> : <SoloControls />}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  panel: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceRaised }
})

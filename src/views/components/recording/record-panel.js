import { ScrollView, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { selectJoinedRecordingId } from '#core/group-recording/selectors.js'
import { selectIsRecordPanelOpen } from '#core/recording/selectors.js'
import { spacing } from '#styles/spacing.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { GroupControls } from './group-controls.js'
import { SoloControls } from './solo-controls.js'

const MAX_HEIGHT_RATIO = 0.45

export function RecordPanel () {
  const styles = useStyles(createStyles)
  const { height } = useWindowDimensions()
  const isOpen = useSelector(selectIsRecordPanelOpen)
  const isInGroup = useSelector(selectJoinedRecordingId) !== null
  if (!isOpen) return null
  return (
    <ScrollView style={[styles.panel, { maxHeight: height * MAX_HEIGHT_RATIO }]} contentContainerStyle={styles.content}>
      {isInGroup ? <GroupControls /> : <SoloControls />}
    </ScrollView>
  )
}

const createStyles = ({ colors }) => ({
  panel: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
})

import { useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { useOutlet, useParams } from 'react-router-native'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectOpenProjectId, selectProjectStatus } from '#core/project/selectors.js'
import { closeProject, openProject } from '#core/project/thunks.js'
import { CoveredView } from '#views/components/common/covered-view.js'
import { RecordingDialogs } from '#views/components/recording/recording-dialogs.js'
import { ClosedStudioHeader } from '#views/components/studio/studio-header.js'
import { StudioPlaceholder } from '#views/components/studio/studio-placeholder.js'
import { StudioWorkspace } from '#views/components/studio/studio-workspace.js'
import { useStyles } from '#views/hooks/use-theme.js'

export function StudioPage () {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const dispatch = useDispatch()
  const { projectId } = useParams()
  const status = useSelector((state) => selectOpenProjectId(state) === projectId ? selectProjectStatus(state) : 'loading')
  const sheet = useOutlet()
  const isOffline = useSelector(selectIsOffline)

  useEffect(() => {
    dispatch(openProject(projectId))
    return () => { dispatch(closeProject()) }
  }, [dispatch, projectId])

  const isReady = status === 'ready'
  return (
    <View style={styles.page}>
      <CoveredView isCovered={isReady && sheet !== null} style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
        {isReady
          ? <StudioWorkspace />
          : <><ClosedStudioHeader /><StudioPlaceholder status={status} isOffline={isOffline} /></>}
      </CoveredView>
      {isReady && <>{sheet}<RecordingDialogs /></>}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background }
})

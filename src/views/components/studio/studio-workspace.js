import { ScrollView, View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectIsRecordPanelOpen } from '#core/recording/selectors.js'
import { selectProjectLengthMs, selectSelectedClip } from '#core/studio/selectors.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { NoticeArea } from '#views/components/app/notice-area.js'
import { ImportBanner } from '#views/components/imports/import-banner.js'
import { RecordPanel } from '#views/components/recording/record-panel.js'
import { Timeline } from '#views/components/timeline/timeline.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { EmptyStudio } from './empty-studio.js'
import { StudioHeader } from './studio-header.js'
import { StudioTools } from './studio-tools.js'
import { Transport } from './transport.js'

const MIN_SINGLE_ROW_WIDTH = 700
const SIDE_PANEL_WIDTH = 320

/** In landscape the tools and the record panel move beside the timeline, which keeps its height for tracks. */
export function StudioWorkspace () {
  const styles = useStyles(createStyles)
  const { width, height } = useWindowDimensions()
  const { bottom: bottomInset } = useSafeAreaInsets()
  const isRecordPanelOpen = useSelector(selectIsRecordPanelOpen)
  const isEmpty = useSelector((state) => selectProjectLengthMs(state) === 0 && !selectIsTransportLocked(state))
  const canEditClip = useSelector((state) => selectSelectedClip(state) !== null && !selectIsTransportLocked(state))
  const isLandscape = width > height

  return (
    <>
      <StudioHeader />
      <ImportBanner />
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.fill}>
          <Timeline />
          {isEmpty && !isRecordPanelOpen && <EmptyStudio />}
          <NoticeArea />
        </View>
        {(!isRecordPanelOpen || canEditClip) && (
          <View style={[styles.tools, isLandscape && styles.sideTools]}><StudioTools isVertical={isLandscape} /></View>
        )}
        {isRecordPanelOpen && (
          <ScrollView style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}><RecordPanel /></ScrollView>
        )}
      </View>
      <View style={[styles.transport, { paddingBottom: bottomInset }]}>
        <Transport isSingleRow={isLandscape || width >= MIN_SINGLE_ROW_WIDTH} />
      </View>
    </>
  )
}

const createStyles = ({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  tools: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  sideTools: { borderLeftWidth: 1 },
  panel: { flexGrow: 0, backgroundColor: colors.surfaceRaised },
  bottomPanel: { maxHeight: '70%' },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxWidth: '50%', borderLeftWidth: 1, borderColor: colors.border },
  transport: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceSunken }
})

import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View, useWindowDimensions } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { endPreview } from '#core/playback/thunks.js'
import { selectTracks } from '#core/project/selectors.js'
import { spacing } from '#styles/spacing.js'
import { LevelMeter } from '#views/components/common/level-meter.js'
import { Sheet } from '#views/components/common/sheet.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { useMasterLevels } from '#views/hooks/use-engine-status.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { MixerStrip } from './mixer-strip.js'
import { SheetRedirect } from './sheet-redirect.js'
import { SheetTransport } from './sheet-transport.js'

const PREFERRED_HEIGHT = 560
const MIN_REGULAR_HEIGHT = 480

function MasterMeter () {
  const styles = useStyles(createStyles)
  const { left, right } = useMasterLevels()
  return (
    <View style={styles.master}>
      <LevelMeter level={left} thickness={4} segmentLength={3} />
      <LevelMeter level={right} thickness={4} segmentLength={3} />
    </View>
  )
}

export function MixerSheet () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const tracks = useSelector(selectTracks)
  const { height } = useWindowDimensions()
  useEffect(() => () => { dispatch(endPreview()) }, [dispatch])
  if (tracks.length === 0) return <SheetRedirect />

  return (
    <Sheet
      title={t('studio.tools.mixer')}
      isFullWidth
      isModal={false}
      isPadded={false}
      heightRatio={Math.min(1, PREFERRED_HEIGHT / height)}
      headerAccessory={<MasterMeter />}
      footer={<SheetTransport />}
      onClose={closeSheet}
    >
      <ScrollView horizontal style={styles.strips}>
        {tracks.map((track) => <MixerStrip key={track.id} track={track} isCompact={height < MIN_REGULAR_HEIGHT} />)}
      </ScrollView>
    </Sheet>
  )
}

const createStyles = ({ colors }) => ({
  master: { width: 120, gap: 2, marginRight: spacing.sm },
  strips: { flexShrink: 0, borderTopWidth: 1, borderColor: colors.border }
})

import { useTranslation } from 'react-i18next'
import { ScrollView, View, useWindowDimensions } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { importAudioFile } from '#core/imports/thunks.js'
import { selectTracks } from '#core/project/selectors.js'
import { toggleRecording } from '#core/recording/thunks.js'
import { selectIsPodcast } from '#core/studio/selectors.js'
import { centeredContent, spacing } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'

const MIN_OFFER_WIDTH = 130
// The panel shares the screen with the timeline.
const MAX_FONT_SCALE = 1.4
const OFFERS = {
  record: { icon: 'microphone', colorIndex: 0 },
  instrument: { icon: 'piano', colorIndex: 2 },
  together: { icon: 'account-voice', colorIndex: 6 },
  loop: { icon: 'repeat', colorIndex: 4 },
  import: { icon: 'file-import-outline', colorIndex: 3 }
}

function Offer ({ name, onPress }) {
  const { t } = useTranslation()
  const { trackColors } = useTheme()
  const styles = useStyles(createStyles)
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  return (
    <Touchable aria-label={t(`studio.empty.${name}`)} onPress={onPress} style={[styles.offer, { flexBasis: MIN_OFFER_WIDTH * fontScale }]}>
      <Icon name={OFFERS[name].icon} size={22} color={trackColors[OFFERS[name].colorIndex]} />
      <Text variant='smallStrong' maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.offerLabel}>{t(`studio.empty.${name}`)}</Text>
    </Touchable>
  )
}

/** The ways to begin, for a project with no clips. */
export function EmptyStudio () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const openSheet = useOpenSheet()
  const isPodcast = useSelector(selectIsPodcast)
  const firstAudioTrackId = useSelector((state) => selectTracks(state).find((track) => track.kind === 'audio')?.id)

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text role='heading' variant='label' color='textSecondary' maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(isPodcast ? 'studio.empty.podcastTitle' : 'studio.empty.musicTitle')}
      </Text>
      <View style={styles.offers}>
        <Offer name='record' onPress={() => dispatch(toggleRecording())} />
        {isPodcast
          ? <Offer name='together' onPress={() => openSheet('group-recording')} />
          : <Offer name='instrument' onPress={() => openSheet('instrument')} />}
        <Offer name='loop' onPress={() => openSheet('loops')} />
        <Offer name='import' onPress={() => dispatch(importAudioFile({ trackId: firstAudioTrackId, startMs: 0 }))} />
      </View>
    </ScrollView>
  )
}

const createStyles = ({ colors }) => ({
  panel: { flexGrow: 0, maxHeight: '60%', borderTopWidth: 1, borderColor: colors.border },
  content: { ...centeredContent, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  offer: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised
  },
  offerLabel: { flex: 1 }
})

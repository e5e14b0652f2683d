import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { isPendingClip } from '#core/recording/pending-clip.js'
import { markClipSelected, nudgeClip } from '#core/studio/clip-thunks.js'
import { formatTime } from '#core/studio/time-format.js'
import { withOpacity } from '#styles/opacity.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { ClipContent, ClipFades } from './clip-content.js'
import { ClipBackground, ClipExplanation, ClipTitle, StickyLabel, clipStyles } from './clip-parts.js'
import { useClipStatus } from './use-clip-status.js'

const MIN_CONTENT_WIDTH = 6
const MIN_TITLE_WIDTH = 32
const MIN_BOX_WIDTH = 2
const GAP_WIDTH = 1
const DIMMED_OPACITY = 0.3

function useClipAccessibility (clip, trackName, status) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const start = formatTime(clip.startMs, 1)
  const end = formatTime(clip.startMs + clip.lengthMs, 1)
  // A pending clip's length is nominal.
  const labelKey = isPendingClip(clip) ? 'studio.clip.pendingLabel' : 'studio.clip.label'
  const label = t(labelKey, { name: clip.name || t('studio.clip.untitled'), trackName, start, end })
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': status.description ? `${label}, ${status.description}` : label,
    'aria-valuenow': clip.startMs,
    'aria-valuetext': start,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      dispatch(actionName === 'activate' ? markClipSelected(clip) : nudgeClip(clip, actionName))
    }
  }
}

/** Only the part between `visibleStartMs` and `visibleEndMs` has a view, however long the clip is. */
export const Clip = memo(function Clip ({ clip, trackName, color, isAudible, actions, visibleStartMs, visibleEndMs, pixelsPerMs }) {
  const { colors } = useTheme()
  const status = useClipStatus(clip)
  const accessibilityProps = useClipAccessibility(clip, trackName, status)

  const startX = (visibleStartMs - clip.startMs) * pixelsPerMs
  const endX = (visibleEndMs - clip.startMs) * pixelsPerMs
  const clipWidth = clip.lengthMs * pixelsPerMs
  const isDimmed = !isAudible || status.isSilent
  const tintColor = status.isSilent ? colors.textSecondary : color
  const inkColor = isDimmed ? withOpacity(tintColor, DIMMED_OPACITY) : color
  const boxStyle = { left: visibleStartMs * pixelsPerMs, width: Math.max(MIN_BOX_WIDTH, endX - startX - GAP_WIDTH) }
  const drawing = { clip, startX, endX, pixelsPerMs }

  return (
    <View testID='clip' accessibilityActions={actions} {...accessibilityProps} style={[clipStyles.box, boxStyle]}>
      <ClipBackground color={tintColor} stripColor={inkColor} />
      {clipWidth >= MIN_CONTENT_WIDTH && (
        <View style={[clipStyles.origin, { left: -startX }]}>
          <View style={[clipStyles.content, status.isExplained && styles.explainedContent]}>
            <ClipContent {...drawing} color={inkColor} />
            <ClipFades {...drawing} />
          </View>
          {clipWidth >= MIN_TITLE_WIDTH && (
            <StickyLabel startMs={clip.startMs} clipWidth={clipWidth}>
              <ClipTitle title={status.title} icon={status.icon} color={isDimmed ? 'text' : 'onTrack'} />
              {status.isExplained && <ClipExplanation text={status.description} />}
            </StickyLabel>
          )}
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  explainedContent: { opacity: DIMMED_OPACITY }
})

import { StyleSheet, View } from 'react-native'

import { getVisibleSpan } from '#core/studio/viewport.js'
import { ClipBackground, ClipExplanation, ClipTitle, StickyLabel, clipStyles } from '#views/components/timeline/clip-parts.js'
import { useRenderWindow } from '#views/components/timeline/timeline-context.js'
import { useClipStatus } from '#views/components/timeline/use-clip-status.js'

/** Draws a pending `clip`, whose stored length is nominal, up to `endMs`, where its group recording stopped. */
export function AwaitedClip ({ clip, endMs, color }) {
  const status = useClipStatus(clip)
  const renderWindow = useRenderWindow()
  const { pixelsPerMs } = renderWindow
  const span = getVisibleSpan({ startMs: clip.startMs, endMs }, renderWindow)
  if (!span) return null

  const boxStyle = { left: span.startMs * pixelsPerMs, width: (span.endMs - span.startMs) * pixelsPerMs }
  return (
    <View testID='awaited-clip' style={[clipStyles.box, styles.outline, { borderColor: color }, boxStyle]}>
      <ClipBackground color={color} />
      <View style={[clipStyles.origin, { left: (clip.startMs - span.startMs) * pixelsPerMs }]}>
        <StickyLabel startMs={clip.startMs} clipWidth={(endMs - clip.startMs) * pixelsPerMs}>
          <ClipTitle title={status.title} icon={status.icon} />
          <ClipExplanation text={status.description} />
        </StickyLabel>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderStyle: 'dashed' }
})

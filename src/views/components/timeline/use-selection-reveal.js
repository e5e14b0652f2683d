import { useEffect, useRef } from 'react'
import { scheduleOnUI } from 'react-native-worklets'
import { useSelector } from 'react-redux'

import { selectTracks } from '#core/project/selectors.js'
import { getClipSpan } from '#core/studio/clip-placement.js'
import { selectSelectedClip, selectSelectedTrack } from '#core/studio/selectors.js'

import { useFrame, useViewport } from './timeline-context.js'
import { revealRow, revealSpan } from './viewport-motion.js'

/** Scrolls to a track or clip as it becomes selected, such as a new track or a duplicate. Later edits do not scroll. */
export function useSelectionReveal () {
  const viewport = useViewport()
  const frame = useFrame()
  const { uncoveredHeight } = frame
  const rowIndex = useSelector((state) => selectTracks(state).indexOf(selectSelectedTrack(state)))
  const clip = useSelector(selectSelectedClip)
  const revealedClipId = useRef(null)

  const latestFrame = useRef(frame)
  useEffect(() => { latestFrame.current = frame })

  useEffect(() => {
    if (rowIndex >= 0) scheduleOnUI(revealRow, viewport, latestFrame.current, rowIndex)
  }, [viewport, uncoveredHeight, rowIndex])

  useEffect(() => {
    if (clip && clip.id !== revealedClipId.current) scheduleOnUI(revealSpan, viewport, latestFrame.current, getClipSpan(clip))
    revealedClipId.current = clip?.id
  }, [viewport, clip])
}

import { createContext, useContext, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useOutlet } from 'react-router-native'

import { useIsMenuOpen } from '#views/components/common/menu-host.js'

export const SetNoticeBottomContext = createContext(null)

function MeasuredArea () {
  const setNoticeBottom = useContext(SetNoticeBottomContext)
  const viewRef = useRef(null)
  useEffect(() => () => setNoticeBottom(null), [setNoticeBottom])
  const measureBottom = () => viewRef.current?.measure((x, y, width, height, pageX, pageY) => setNoticeBottom(pageY + height))
  return <View ref={viewRef} testID='notice-area' collapsable={false} pointerEvents='none' onLayout={measureBottom} style={StyleSheet.absoluteFill} />
}

/** Moves notices to the bottom of its parent, clear of the page's bars, unless a sheet or a menu covers the page. */
export function NoticeArea () {
  const isSheetOpen = useOutlet() !== null
  const isMenuOpen = useIsMenuOpen()
  return !isSheetOpen && !isMenuOpen && <MeasuredArea />
}

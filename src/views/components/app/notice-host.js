import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { noticeDismissed, selectNotice } from '#core/notices/slice.js'
import { centeredContent, spacing } from '#styles/spacing.js'
import { darkTheme } from '#styles/themes.js'
import { Banner } from '#views/components/common/banner.js'
import { useServices } from '#views/hooks/use-services.js'
import { ThemeContext } from '#views/hooks/use-theme.js'
import { SetNoticeBottomContext } from './notice-area.js'

const DISPLAY_DURATION_MS = { info: 5000, success: 3000, error: 7000 }
const HEADER_CLEARANCE = 54

function NoticeToast ({ areaBottom }) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const notice = useSelector(selectNotice)
  const message = notice && t(notice.messageKey, notice.values)

  useEffect(() => {
    if (!notice) return
    const timer = clock.setTimeout(() => dispatch(noticeDismissed()), DISPLAY_DURATION_MS[notice.tone])
    return () => clock.clearTimeout(timer)
  }, [notice, clock, dispatch])

  if (!notice) return null
  const position = areaBottom === null ? { top: insets.top + HEADER_CLEARANCE } : { top: 0, height: areaBottom - spacing.sm }
  return (
    <ThemeContext value={darkTheme}>
      <View pointerEvents='none' style={[styles.container, position]}>
        <Banner message={message} tone={notice.tone} style={styles.toast} />
      </View>
    </ThemeContext>
  )
}

/** Shows the current notice above `children`: in their NoticeArea if they have one, and otherwise under the header. */
export function NoticeHost ({ children }) {
  const [areaBottom, setAreaBottom] = useState(null)
  return (
    <SetNoticeBottomContext value={setAreaBottom}>
      {children}
      <NoticeToast areaBottom={areaBottom} />
    </SetNoticeBottomContext>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, justifyContent: 'flex-end' },
  toast: { ...centeredContent, borderColor: darkTheme.colors.textSecondary }
})

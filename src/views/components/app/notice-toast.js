import { useEffect } from 'react'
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

const DISPLAY_DURATION_MS = { info: 5000, success: 3000, error: 7000 }
const HEADER_CLEARANCE = 54

export function NoticeToast () {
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
  return (
    <ThemeContext value={darkTheme}>
      <View pointerEvents='none' style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}>
        <Banner message={message} tone={notice.tone} style={styles.toast} />
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: { ...centeredContent, borderColor: darkTheme.colors.textSecondary }
})

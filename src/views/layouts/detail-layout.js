import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useNavigate } from 'react-router-native'

import { centeredContent, spacing } from '#styles/spacing.js'
import { NoticeArea } from '#views/components/app/notice-area.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { ScreenTitle } from '#views/components/common/screen-title.js'
import { ScrollPage } from '#views/components/common/scroll-page.js'

/** A page one level below a tab, with a back button and a title. */
export function DetailLayout ({ title, backPath = '/settings', footer, children }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  return (
    <SafeAreaView style={styles.page}>
      <View style={styles.header}>
        <IconButton icon='chevron-left' size={28} label={t('common.back')} onPress={() => navigate(backPath, { replace: true })} />
        <ScreenTitle variant='title' numberOfLines={2} style={styles.title}>{title}</ScreenTitle>
      </View>
      <View style={styles.page}>
        <ScrollPage contentStyle={styles.content}>{children}</ScrollPage>
        <NoticeArea />
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    ...centeredContent,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm
  },
  title: { flex: 1 },
  content: { ...centeredContent, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { ...centeredContent, gap: spacing.sm, padding: spacing.lg }
})

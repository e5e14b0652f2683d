import { useTranslation } from 'react-i18next'
import { StatusBar, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { centeredContent, spacing } from '#styles/spacing.js'
import { darkTheme } from '#styles/themes.js'
import { BrandArtwork } from '#views/components/account/brand-artwork.js'
import { ScreenTitle } from '#views/components/common/screen-title.js'
import { PendingInviteBanner } from '#views/components/members/pending-invite-banner.js'
import { ScrollPage } from '#views/components/common/scroll-page.js'
import { Text } from '#views/components/common/text.js'
import { useScaledWindow } from '#views/hooks/use-scaled-window.js'
import { ThemeContext } from '#views/hooks/use-theme.js'

// Below this window height the artwork would push the form off the screen.
const MIN_ARTWORK_WINDOW_HEIGHT = 780

/** The frame of the signed-out pages: the brand on a dark background above a form. */
export function AccountLayout ({ tagline, hasArtwork = true, footer, children }) {
  const { t } = useTranslation()
  const { height: windowHeight } = useScaledWindow()
  return (
    <>
      <StatusBar barStyle='light-content' />
      <SafeAreaView edges={['top']} style={styles.hero} />
      <ScrollPage>
        <ThemeContext value={darkTheme}>
          <View style={styles.hero}>
            <View style={styles.heroContent}>
              {hasArtwork && windowHeight >= MIN_ARTWORK_WINDOW_HEIGHT && <BrandArtwork />}
              <View style={styles.brand}>
                <ScreenTitle variant='display' numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false} style={styles.name}>
                  {t('account.appName')}
                </ScreenTitle>
                <Text variant='body' color='textSecondary'>{tagline}</Text>
              </View>
            </View>
          </View>
        </ThemeContext>
        <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.form}>
          <PendingInviteBanner />
          {children}
          <View style={styles.footer}>{footer}</View>
        </SafeAreaView>
      </ScrollPage>
    </>
  )
}

const styles = StyleSheet.create({
  hero: { backgroundColor: darkTheme.colors.background },
  heroContent: { ...centeredContent, gap: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.xl },
  brand: { gap: spacing.xs, paddingHorizontal: spacing.xl },
  name: { fontSize: 48, lineHeight: 54 },
  form: { ...centeredContent, flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  footer: { flexGrow: 1, justifyContent: 'flex-end' }
})

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { noticeShown } from '#core/notices/slice.js'
import { selectIsEntitled } from '#core/subscription/selectors.js'
import { buySubscription, restoreSubscription } from '#core/subscription/thunks.js'
import { centeredContent, spacing } from '#styles/spacing.js'
import { darkTheme } from '#styles/themes.js'
import { LegalLinks } from '#views/components/account/legal-links.js'
import { ThemeScope } from '#views/components/app/theme-scope.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Icon } from '#views/components/common/icon.js'
import { ScreenTitle } from '#views/components/common/screen-title.js'
import { ScrollPage } from '#views/components/common/scroll-page.js'
import { Text } from '#views/components/common/text.js'
import { useBackHandler } from '#views/hooks/use-back-handler.js'
import { useScaledWindow } from '#views/hooks/use-scaled-window.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { PitchArtwork } from './pitch-artwork.js'
import { PurchaseOptions } from './purchase-options.js'

const BENEFITS = ['everyTrack', 'live', 'range']
const MIN_ARTWORK_WINDOW_HEIGHT = 740
const OUTCOME_TONES = {
  pending: 'warning',
  unconfirmed: 'warning',
  cancelled: 'info',
  nothingToRestore: 'info',
  refused: 'error',
  otherAccount: 'error',
  unreachable: 'error'
}

/** `onUnlocked` must keep its identity. It is called once the user is entitled, by any route. */
export function Paywall ({ onClose, onUnlocked }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { height: windowHeight } = useScaledWindow()
  const isEntitled = useSelector(selectIsEntitled)
  const [outcome, setOutcome] = useState(null)
  const outcomeHandlers = { onMutate: () => setOutcome(null), onSuccess: setOutcome, onError: () => setOutcome('unreachable') }
  const purchase = useServerAction(buySubscription, outcomeHandlers)
  const restoration = useServerAction(restoreSubscription, outcomeHandlers)
  useBackHandler(onClose)

  useEffect(() => {
    if (!isEntitled) return
    dispatch(noticeShown({ messageKey: 'subscription.unlocked', tone: 'success' }))
    onUnlocked()
  }, [isEntitled, dispatch, onUnlocked])

  return (
    <ThemeScope theme={darkTheme}>
      <SafeAreaView role='dialog' aria-modal aria-label={t('subscription.productName')} style={styles.page}>
        <View style={styles.header}>
          <IconButton icon='close' color='textSecondary' label={t('common.close')} onPress={onClose} />
          <Button
            variant='ghost'
            size='compact'
            label={t('subscription.restore')}
            isLoading={restoration.isPending}
            onPress={() => restoration.mutate()}
          />
        </View>
        <ScrollPage contentStyle={centeredContent}>
          {windowHeight >= MIN_ARTWORK_WINDOW_HEIGHT && <PitchArtwork />}
          <View style={styles.summary}>
            <ScreenTitle variant='display'>{t('subscription.headline')}</ScreenTitle>
            {BENEFITS.map((benefit) => (
              <View key={benefit} style={styles.benefit}>
                <Icon name='check' size={18} color='accent' />
                <Text variant='body' style={styles.benefitText}>{t(`subscription.benefits.${benefit}`)}</Text>
              </View>
            ))}
          </View>
          <View style={styles.purchase}>
            {outcome in OUTCOME_TONES && (
              <Banner tone={OUTCOME_TONES[outcome]} message={t(`subscription.outcomes.${outcome}`)} style={styles.outcome} />
            )}
            <PurchaseOptions isPurchasing={purchase.isPending} onPurchase={purchase.mutate} />
            <LegalLinks />
          </View>
        </ScrollPage>
      </SafeAreaView>
    </ThemeScope>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { ...centeredContent, flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs },
  summary: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitText: { flex: 1 },
  purchase: { paddingHorizontal: spacing.lg },
  outcome: { marginBottom: spacing.xl }
})

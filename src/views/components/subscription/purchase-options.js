import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { LoadingRegion } from '#views/components/common/loading-region.js'
import { Skeleton } from '#views/components/common/skeleton.js'
import { Text } from '#views/components/common/text.js'
import { useServices } from '#views/hooks/use-services.js'
import { PlanPicker, sortProducts } from './plan-picker.js'

export function PurchaseOptions ({ isPurchasing, onPurchase }) {
  const { t } = useTranslation()
  const { billing } = useServices()
  const [chosenProductId, setChosenProductId] = useState(null)
  const { data: products = [], isPending, isFetching, refetch } = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => billing.getProducts(),
    select: sortProducts,
    networkMode: 'always',
    retry: false
  })
  const product = products.find(({ productId }) => productId === chosenProductId) ?? products[0]

  if (isPending) {
    return (
      <LoadingRegion style={styles.options}>
        <Skeleton height={65} />
        <Skeleton height={48} />
      </LoadingRegion>
    )
  }
  if (!product) {
    return (
      <View style={styles.options}>
        <Banner tone='error' message={t('subscription.outcomes.unreachable')} />
        <Button label={t('common.retry')} isLoading={isFetching} onPress={() => refetch()} />
      </View>
    )
  }
  return (
    <View style={styles.options}>
      <PlanPicker products={products} productId={product.productId} onChange={setChosenProductId} />
      <Button label={t('subscription.subscribe')} isLoading={isPurchasing} onPress={() => onPurchase(product.productId)} />
      <Text variant='bodySmall' color='textSecondary' style={styles.terms}>
        {t('subscription.renewalTerms', { price: t(`subscription.prices.${product.period}`, { price: product.localizedPrice }) })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  terms: { textAlign: 'center' }
})

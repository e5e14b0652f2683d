import { useTranslation } from 'react-i18next'

import { ChoiceCards } from '#views/components/common/choice-cards.js'

const PERIOD_ORDER = ['year', 'month']

function getYearlySavingPercent (products) {
  const getPrice = (period) => products.find((product) => product.period === period)?.priceMicros
  return Math.floor(100 * (1 - getPrice('year') / (12 * getPrice('month'))))
}

export function sortProducts (products) {
  return PERIOD_ORDER.flatMap((period) => products.filter((product) => product.period === period))
}

export function PlanPicker ({ products, productId, onChange }) {
  const { t } = useTranslation()
  const savingPercent = getYearlySavingPercent(products)
  const options = products.map(({ productId, period, localizedPrice }) => ({
    value: productId,
    label: t(`subscription.plans.${period}`),
    description: t(`subscription.prices.${period}`, { price: localizedPrice }),
    badge: period === 'year' && savingPercent > 0 ? t('subscription.saving', { percent: savingPercent }) : undefined
  }))
  return <ChoiceCards label={t('subscription.planLabel')} options={options} value={productId} onChange={onChange} />
}

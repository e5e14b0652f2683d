import { ENTITLED_STATUSES } from '@roomtone/domain/subscription.js'

export const selectSubscription = (state) => state.subscription.document

export const selectSubscriptionStatus = (state) => state.subscription.status

export const selectIsEntitled = (state) => ENTITLED_STATUSES.includes(state.subscription.status)

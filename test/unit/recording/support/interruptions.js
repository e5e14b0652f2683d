import { userSignedOut } from '#core/session/slice.js'

/** Wraps the services that store data, so that a test can kill the app or sign out at a chosen call to them. */
export function createInterrupter () {
  let plan = null
  let callCount = 0

  async function runCall (call) {
    const callIndex = callCount++
    if (plan?.type === 'kill' && callIndex >= plan.callIndex) return new Promise(() => {})
    const result = await call()
    if (plan?.type === 'sign-out' && callIndex === plan.callIndex) plan.dispatch(userSignedOut())
    return result
  }

  return {
    wrapService: (service) => Object.fromEntries(Object.entries(service).map(([name, value]) => {
      return [name, typeof value === 'function' ? (...parameters) => runCall(() => service[name](...parameters)) : value]
    })),
    /** @param {{ type: 'kill' | 'sign-out', callIndex: number, dispatch: Function }} nextPlan `callIndex` counts from now. */
    schedule (nextPlan) {
      plan = nextPlan
      callCount = 0
    },
    hasInterrupted: () => callCount > plan.callIndex
  }
}

const entriesByPlan = new WeakMap()

function hasSameItems (left, right) {
  return left.length === right.length && left.every((item, index) => item === right[index])
}

/** Lets a plan reuse, with the same identity, each part of `previousPlan` whose inputs are unchanged. */
export function createPlanCache (previousPlan) {
  const previousEntries = entriesByPlan.get(previousPlan) ?? new Map()
  const entries = new Map()

  function memoize (key, inputs, compute) {
    const previous = previousEntries.get(key)
    const entry = previous && hasSameItems(previous.inputs, inputs) ? previous : { inputs, value: compute() }
    entries.set(key, entry)
    return entry.value
  }

  return { memoize, attachTo: (plan) => entriesByPlan.set(plan, entries) }
}

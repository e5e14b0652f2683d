/** Returns the nearest-rank percentile. `ratio` is above 0 and at most 1. */
export function getPercentile (values, ratio) {
  return values.toSorted((first, second) => first - second)[Math.ceil(values.length * ratio) - 1]
}

export function getMedian (values) {
  return getPercentile(values, 0.5)
}

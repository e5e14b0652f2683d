import { useState } from 'react'

/** Returns `[size, handleLayout]`. `size` is null until the view has an area. */
export function useMeasuredSize () {
  const [size, setSize] = useState(null)

  function handleLayout ({ nativeEvent: { layout: { width, height } } }) {
    if (width > 0 && height > 0) setSize({ width, height })
  }

  return [size, handleLayout]
}

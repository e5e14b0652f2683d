import { useEffect, useRef } from 'react'

import { SHEET_TRANSITION_MS } from '#styles/motion.js'
import { useServices } from '#views/hooks/use-services.js'
import { Text } from './text.js'

/** The heading of a page or a sheet. It takes a screen reader's focus, because a route change tells the system nothing. */
export function ScreenTitle (props) {
  const { clock, screenReader } = useServices()
  const textRef = useRef(null)

  useEffect(() => {
    // A title that is still sliding in is off the screen and cannot take focus.
    const timer = clock.setTimeout(() => screenReader.focusView(textRef.current), SHEET_TRANSITION_MS)
    return () => clock.clearTimeout(timer)
  }, [clock, screenReader])

  return <Text ref={textRef} role='heading' {...props} />
}

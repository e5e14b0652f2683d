import { useEffect } from 'react'

import { useServices } from './use-services.js'

/** Has a screen reader say `message`, if truthy, when it appears or changes. Live regions exist only on Android. */
export function useAnnouncement (message) {
  const { screenReader } = useServices()
  useEffect(() => {
    if (message) screenReader.announce(message)
  }, [message, screenReader])
}

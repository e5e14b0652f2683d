import { PortalProvider } from '@gorhom/portal'
import { createContext, useContext, useEffect, useState } from 'react'

import { CoveredView } from './covered-view.js'

const SetMenuCountContext = createContext(null)
const IsMenuOpenContext = createContext(false)

/** Draws each open Menu above `children`, which a screen reader cannot reach meanwhile. */
export function MenuHost ({ children }) {
  const [menuCount, setMenuCount] = useState(0)
  const isMenuOpen = menuCount > 0
  return (
    <SetMenuCountContext value={setMenuCount}>
      <PortalProvider>
        <IsMenuOpenContext value={isMenuOpen}>
          <CoveredView isCovered={isMenuOpen}>{children}</CoveredView>
        </IsMenuOpenContext>
      </PortalProvider>
    </SetMenuCountContext>
  )
}

export function useIsMenuOpen () {
  return useContext(IsMenuOpenContext)
}

export function useMenuRegistration () {
  const setMenuCount = useContext(SetMenuCountContext)
  useEffect(() => {
    setMenuCount((count) => count + 1)
    return () => setMenuCount((count) => count - 1)
  }, [setMenuCount])
}

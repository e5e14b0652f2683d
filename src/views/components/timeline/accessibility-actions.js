import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { NUDGE_NAMES } from '#core/studio/nudge.js'

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Returns the props of an adjustable view. `onStep` receives 1 or -1. */
export function createSliderProps (onStep) {
  return {
    accessible: true,
    // iOS does not treat role='slider' as adjustable.
    accessibilityRole: 'adjustable',
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
  }
}

/** Returns the `accessibilityActions` of a clip or note. Hundreds can be visible, so their parent translates them once. */
export function useBlockActions () {
  const { t } = useTranslation()
  return useMemo(() => ['activate', ...NUDGE_NAMES].map((name) => ({ name, label: t(`studio.timeline.actions.${name}`) })), [t])
}

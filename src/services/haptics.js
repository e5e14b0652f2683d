import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics'

const IMPACT_STYLES = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy
}

function reportFailure (error) {
  console.warn(`Haptic feedback failed: ${error.message}`)
}

export const haptics = {
  playImpact (style = 'light') {
    impactAsync(IMPACT_STYLES[style]).catch(reportFailure)
  },
  playSelection () {
    selectionAsync().catch(reportFailure)
  }
}

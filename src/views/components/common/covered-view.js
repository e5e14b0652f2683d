import { StyleSheet, View } from 'react-native'

/** Hides `children` from a screen reader while `isCovered`. TalkBack has no equivalent of `accessibilityViewIsModal`. */
export function CoveredView ({ isCovered, style, children }) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={[styles.fill, style]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})

import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

// Leaves room under the focused field for its error and the submit button.
const KEYBOARD_CLEARANCE = 96

/** A page-filling scroll view that keeps the focused field above the keyboard. */
export function ScrollPage ({ contentStyle, children }) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps='handled'
      style={styles.scroll}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1 }
})

import { Modal, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { spacing } from '#styles/spacing.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { Button } from './button.js'
import { Icon } from './icon.js'
import { Text } from './text.js'

/** A modal question. `actions` are Button props; the first is primary unless it names a variant. */
export function Dialog ({ title, message, icon, actions, onClose, children }) {
  const styles = useStyles(createStyles)
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior='padding' style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.scrollContent}>
          <View onAccessibilityEscape={onClose} style={styles.panel}>
            {icon && <Icon name={icon} size={28} color='accent' />}
            <Text role='heading' variant='title'>{title}</Text>
            {message && <Text variant='body' color='textSecondary'>{message}</Text>}
            {children}
            <View style={styles.actions}>
              {actions.map((action, index) => (
                <Button key={action.label} {...action} variant={action.variant ?? (index === 0 ? 'primary' : 'secondary')} />
              ))}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const createStyles = ({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl
  },
  panel: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.md,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm }
})

import { Pressable, useWindowDimensions, View } from 'react-native'
import { GestureDetector, ScrollView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { centeredContent, spacing } from '#styles/spacing.js'
import { useBackHandler } from '#views/hooks/use-back-handler.js'
import { useScaledWindow } from '#views/hooks/use-scaled-window.js'
import { useSheetMotion } from '#views/hooks/use-sheet-motion.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { SheetHeader } from './sheet-header.js'

/**
 * A bottom sheet that overlays its parent, so render it at the root of a page.
 * Without `heightRatio` it fits its content. With `isModal` false the page behind stays interactive.
 */
export function Sheet ({
  title,
  onClose,
  headerAccessory,
  footer,
  heightRatio,
  isFullWidth = false,
  isModal = true,
  isScrollable = true,
  isPadded = true,
  children
}) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { height: windowHeight } = useWindowDimensions()
  const { textScale } = useScaledWindow()
  const { dismissGesture, panelStyle, scrimStyle } = useSheetMotion(onClose)
  useBackHandler(onClose)

  // A modal sheet grows with its text, and shrinks to fit the window.
  const height = heightRatio && windowHeight * heightRatio * (isModal ? textScale : 1)
  const panelSize = { height, marginTop: insets.top + spacing.sm, paddingBottom: insets.bottom }
  const panelWidth = isFullWidth ? { paddingLeft: insets.left, paddingRight: insets.right } : centeredContent
  const contentStyle = isPadded && styles.padded

  return (
    <View pointerEvents='box-none' accessibilityViewIsModal={isModal} style={styles.overlay}>
      {isModal && (
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
        </Animated.View>
      )}
      <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={-insets.bottom} pointerEvents='box-none' style={styles.keyboardArea}>
        <Animated.View
          role='dialog'
          aria-label={title}
          aria-modal={isModal}
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelWidth, panelSize, panelStyle]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false}>
              <SheetHeader title={title} accessory={headerAccessory} onClose={onClose} />
            </View>
          </GestureDetector>
          {isScrollable
            ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps='handled'
                style={styles.content}
                contentContainerStyle={[styles.scrollContent, contentStyle]}
              >
                {children}
              </ScrollView>
              )
            : <View style={[styles.content, contentStyle]}>{children}</View>}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  content: { flexGrow: 1, flexShrink: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md, paddingTop: spacing.sm }
})

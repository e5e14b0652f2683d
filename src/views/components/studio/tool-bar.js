import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { TOUCH_TARGET_SIZE, spacing } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'

/** Shows `tools` (`{ label, icon, onPress, color, disabled }`) evenly spread. It scrolls when large text overflows it. */
export function ToolBar ({ tools, isVertical = false }) {
  const hasLargeText = useWindowDimensions().fontScale > 1
  return (
    <ScrollView
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      style={isVertical ? styles.column : styles.row}
      contentContainerStyle={styles.content}
    >
      {tools.map(({ label, icon, color, ...touchableProps }) => (
        <Touchable
          key={label}
          aria-label={label}
          style={[styles.tool, !isVertical && styles.rowTool, hasLargeText && styles.spacedTool]}
          {...touchableProps}
        >
          <Icon name={icon} color={color} />
          <Text variant='micro' color={color ?? 'textSecondary'} numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  column: { minWidth: 84 },
  content: { flexGrow: 1 },
  tool: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2
  },
  rowTool: { minHeight: 54 },
  spacedTool: { paddingHorizontal: spacing.xs },
  label: { letterSpacing: -0.5 }
})

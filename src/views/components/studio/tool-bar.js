import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'

import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.js'
import { Menu } from '#views/components/common/menu.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'

import { LABEL_LETTER_SPACING, splitTools, TOOL_PADDING } from './tool-layout.js'

const MAX_FONT_SCALE = 1.3
const ROW_PADDING = 2
const COLUMN_WIDTH = 76
const MAX_COLUMN_HEIGHT = 560
const MIN_SINGLE_COLUMN_HEIGHT = 600

function Tool ({ tool: { label, icon, color, isSelected, disabled, onPress }, style }) {
  const activeColor = isSelected ? 'accent' : color
  const switchProps = isSelected !== undefined && { role: 'switch', 'aria-checked': isSelected }
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} {...switchProps} style={[styles.tool, style]}>
      <Icon name={icon} color={activeColor} />
      <Text variant='micro' color={activeColor ?? 'textSecondary'} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

function ToolRow ({ tools }) {
  return <View style={styles.row}>{tools.map((tool) => <Tool key={tool.label} tool={tool} style={styles.rowTool} />)}</View>
}

function ToolColumns ({ tools, fontScale }) {
  const columnCount = useWindowDimensions().height < MIN_SINGLE_COLUMN_HEIGHT ? 2 : 1
  const toolWidth = Math.round(COLUMN_WIDTH * fontScale)
  return (
    <ScrollView style={{ width: columnCount * toolWidth }} contentContainerStyle={styles.columns}>
      {tools.map((tool) => <Tool key={tool.label} tool={tool} style={{ width: toolWidth }} />)}
    </ScrollView>
  )
}

/**
 * Shows `tools` (`{ label, icon, onPress, color, disabled, isSelected, isSecondary, isInMenu }`) across the window or down its side.
 * Those that do not fit a row move to a menu. A tool that has `isSelected` is a switch.
 */
export function ToolBar ({ tools, isVertical = false }) {
  const { t } = useTranslation()
  const { width, fontScale: systemFontScale } = useWindowDimensions()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE)
  const menuLabel = t('studio.tools.more')
  const { barTools, menuTools } = splitTools(tools, { width: isVertical ? Infinity : width - 2 * ROW_PADDING, fontScale, menuLabel })
  const menuButton = { label: menuLabel, icon: 'dots-horizontal', onPress: () => setIsMenuOpen(true) }
  const visibleTools = menuTools.length > 0 ? [...barTools, menuButton] : barTools

  return (
    <>
      {isVertical ? <ToolColumns tools={visibleTools} fontScale={fontScale} /> : <ToolRow tools={visibleTools} />}
      {isMenuOpen && <Menu title={menuLabel} items={menuTools} onClose={() => setIsMenuOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: ROW_PADDING },
  columns: { flexGrow: 1, maxHeight: MAX_COLUMN_HEIGHT, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-evenly' },
  tool: { minWidth: TOUCH_TARGET_SIZE, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2, padding: TOOL_PADDING },
  rowTool: { flexGrow: 1, paddingVertical: 7 },
  label: { letterSpacing: LABEL_LETTER_SPACING }
})

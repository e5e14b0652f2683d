import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { MONOSPACE_WIDTH_RATIO, textVariants } from '#styles/typography.js'

export const TOOL_PADDING = 2
export const LABEL_LETTER_SPACING = -0.5
const LARGE_TEXT_PADDING = 6
// Labels are monospace, so their widths are known before layout.
const CHARACTER_WIDTH = MONOSPACE_WIDTH_RATIO * textVariants.micro.fontSize

function getToolWidth (label, fontScale) {
  const labelWidth = label.length * (CHARACTER_WIDTH * fontScale + LABEL_LETTER_SPACING)
  return Math.max(TOUCH_TARGET_SIZE, Math.ceil(labelWidth) + 2 * (fontScale > 1 ? LARGE_TEXT_PADDING : TOOL_PADDING))
}

/**
 * Splits `tools` into `{ barTools, menuTools }` so that the bar, with its `menuLabel` button, fits `width`.
 * Tools with `isInMenu` never show in the bar. Those with `isSecondary` leave it first and together, then the others from the end.
 */
export function splitTools (tools, { width, fontScale, menuLabel }) {
  function isFitting (barTools) {
    const labels = [...barTools.map((tool) => tool.label), ...(barTools.length < tools.length ? [menuLabel] : [])]
    return labels.reduce((sum, label) => sum + getToolWidth(label, fontScale), 0) <= width
  }

  let barTools = tools.filter((tool) => !tool.isInMenu)
  if (!isFitting(barTools)) barTools = barTools.filter((tool) => !tool.isSecondary)
  while (barTools.length > 0 && !isFitting(barTools)) barTools = barTools.slice(0, -1)
  return { barTools, menuTools: tools.filter((tool) => !barTools.includes(tool)) }
}

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { darkTheme } from '#styles/themes.js'
import { Icon } from '#views/components/common/icon.js'

export const COVER_SIZE = 72
export const TYPE_ICONS = { music: 'music', podcast: 'microphone' }

/** A miniature of the arrangement, or the project type's icon while there are no clips. */
export function ProjectCover ({ project }) {
  const rows = project.cover.filter((row) => row.spans.length > 0)
  return (
    <View aria-hidden style={styles.cover}>
      {rows.length === 0 && <Icon name={TYPE_ICONS[project.type]} size={26} color={darkTheme.colors.textSecondary} style={styles.icon} />}
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.spans.map((span, spanIndex) => (
            <View
              key={spanIndex}
              style={[
                styles.span,
                { left: `${span.start * 100}%`, width: `${span.length * 100}%`, backgroundColor: darkTheme.trackColors[row.colorIndex] }
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    justifyContent: 'center',
    gap: 3,
    padding: spacing.sm - 1,
    backgroundColor: darkTheme.colors.background
  },
  icon: { alignSelf: 'center' },
  row: { height: 10, flexShrink: 1 },
  span: { position: 'absolute', height: '100%', minWidth: 3, borderRightWidth: 1, borderColor: darkTheme.colors.background }
})

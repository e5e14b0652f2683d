import { StyleSheet, View } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { ScreenTitle } from './screen-title.js'

/** A tab's title, with `children` as actions on its right. */
export function PageTitle ({ title, children }) {
  return (
    <View style={styles.row}>
      <ScreenTitle variant='display' numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false} style={styles.title}>
        {title}
      </ScreenTitle>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg
  },
  title: { flex: 1, fontSize: 32 }
})

import { Portal } from '@gorhom/portal'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { ThemeContext, useTheme } from '#views/hooks/use-theme.js'
import { Icon } from './icon.js'
import { ListRow } from './list-row.js'
import { useMenuRegistration } from './menu-host.js'
import { Sheet } from './sheet.js'

// A portal, not a Modal: iOS cannot present a Dialog while another Modal is being dismissed.
export function Menu ({ title, items, onClose }) {
  const theme = useTheme()
  useMenuRegistration()

  function selectItem (item) {
    onClose()
    item.onPress()
  }

  return (
    <Portal>
      <ThemeContext value={theme}>
        <Sheet title={title} onClose={onClose} isPadded={false}>
          <View style={styles.items}>
            {items.map((item) => (
              <ListRow
                key={item.key ?? item.label}
                title={item.label}
                description={item.description}
                disabled={item.disabled}
                isDestructive={item.isDestructive}
                aria-current={item.isSelected}
                accessibilityState={{ selected: item.isSelected }}
                leading={item.icon && <Icon name={item.icon} color={item.isDestructive ? 'accent' : 'text'} />}
                trailing={item.isSelected ? <Icon name='check' color='accent' /> : null}
                onPress={() => selectItem(item)}
              />
            ))}
          </View>
        </Sheet>
      </ThemeContext>
    </Portal>
  )
}

const styles = StyleSheet.create({
  items: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md }
})

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useTheme } from '#views/hooks/use-theme.js'

/** A decorative icon. `color` is a role token's name or a track color. */
export function Icon ({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
}

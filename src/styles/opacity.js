/** Returns a `#RRGGBB` color as `#RRGGBBAA`, with `opacity` between 0 and 1. */
export function withOpacity (color, opacity) {
  const alpha = Math.round(opacity * 255).toString(16).padStart(2, '0')
  return `${color}${alpha}`
}

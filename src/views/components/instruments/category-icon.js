import { useSoundColor } from '#views/components/catalog/use-sound-color.js'
import { Icon } from '#views/components/common/icon.js'

const ICON_NAMES = {
  piano: 'piano',
  organ: 'piano',
  synth: 'sine-wave',
  drums: 'dots-grid',
  bass: 'music-clef-bass',
  strings: 'violin'
}

export function CategoryIcon ({ category }) {
  return <Icon name={ICON_NAMES[category] ?? 'trumpet'} size={26} color={useSoundColor(category)} />
}

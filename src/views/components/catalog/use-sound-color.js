import { useTheme } from '#views/hooks/use-theme.js'

// Indexes of the track colors, by instrument category or loop instrument.
const COLOR_INDEXES = {
  organ: 1,
  vocals: 1,
  piano: 2,
  mallets: 2,
  bass: 3,
  drums: 4,
  percussion: 4,
  strings: 5,
  guitar: 5,
  synth: 6,
  fx: 6
}

export function useSoundColor (family) {
  return useTheme().trackColors[COLOR_INDEXES[family] ?? 0]
}

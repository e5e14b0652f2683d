export const INSTRUMENT_CATEGORIES = ['piano', 'organ', 'synth', 'drums', 'bass', 'strings', 'other']

export const LOOP_INSTRUMENTS = [
  'drums', 'percussion', 'bass', 'piano', 'organ', 'guitar', 'synth', 'strings', 'brass', 'woodwind', 'mallets', 'vocals', 'fx'
]

export const DEFAULT_INSTRUMENT_ID = 'grand-piano'

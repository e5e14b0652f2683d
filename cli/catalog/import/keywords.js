// Each pattern is matched against whole words of the lowercase name. The first match in a table wins.

const GENRE_PATTERNS = {
  'Drum & bass': 'drum ?(and|n|&) ?bass|dn ?b|d ?& ?b|jungle',
  'Lo-fi': 'lo ?fi|chillhop',
  'Hip-hop': 'hip ?hop|boom ?bap|rap',
  'R&B': 'r ?(and|n|&) ?b|soul',
  Synthwave: 'synth ?wave|retrowave',
  House: 'house',
  Techno: 'techno',
  Trap: 'trap|drill',
  Funk: 'funky?',
  Disco: 'disco',
  Rock: 'rock|metal|punk|indie',
  Pop: 'pop',
  Reggae: 'reggae|dub|dancehall',
  Jazz: 'jazzy?|swing',
  Blues: 'blues',
  Country: 'country|folk',
  Latin: 'latin|salsa|reggaeton|bossa|samba',
  Afrobeats: 'afro ?(beats?)?|amapiano',
  EDM: 'edm|dubstep|trance|electro',
  Cinematic: 'cinematic|orchestral|trailer',
  Ambient: 'ambient'
}

const INSTRUMENT_PATTERNS = {
  percussion: 'perc(s|ussion)?|shakers?|congas?|bongos?|tambourine|tops?|(hi ?)?hats?|claps?',
  drums: 'drums?|kick|snare|drm',
  bass: 'bass ?(line)?|sub',
  guitar: 'guitars?|gtr|ukulele|banjo',
  piano: 'piano|keys|rhodes|wurli(tzer)?|clav(inet)?',
  organ: 'organ|hammond',
  strings: 'strings?|violins?|cellos?|harp',
  brass: 'brass|horns?|trumpet|trombone',
  woodwind: 'sax(ophone)?|flute|clarinet',
  mallets: 'bells?|marimba|vibraphone|kalimba',
  vocals: 'vocals?|vox|voice|choir|acapella',
  synth: 'synths?|pads?|lead|arp|pluck',
  fx: 'fx|sfx|riser|texture|noise'
}

// Words such as "groove" describe any part, so they count only when no instrument is named.
const WEAK_INSTRUMENT_PATTERNS = { bass: '808', drums: 'beats?|breaks?|breakbeat|groove|kit', mallets: 'vibes', synth: 'melody|chords?' }

const createWordPattern = (pattern) => new RegExp(`(^| )(${pattern})( |$)`)

function findMatch (patterns, text) {
  return Object.keys(patterns).find((name) => createWordPattern(patterns[name]).test(text)) ?? null
}

export function findGenre (words) {
  return findMatch(GENRE_PATTERNS, words.join(' ').toLowerCase())
}

export function findLoopInstrument (words) {
  const text = words.join(' ').toLowerCase()
    .replace(createWordPattern(GENRE_PATTERNS['Drum & bass']), ' ')
    .replace(createWordPattern(GENRE_PATTERNS.Synthwave), ' ')
  return findMatch(INSTRUMENT_PATTERNS, text) ?? findMatch(WEAK_INSTRUMENT_PATTERNS, text)
}

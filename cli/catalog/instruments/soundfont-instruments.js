// Each table maps the name that the app shows to the name of the preset in its bank.

const MUSESCORE_PRESETS = {
  piano: {
    'Electric grand': 'Electric Grand',
    'Tine piano': 'Tine Electric Piano',
    'Chorused tine piano': 'Detuned Tine EP',
    'FM piano': 'FM Electric Piano',
    'Chorused FM piano': 'Detuned FM EP',
    Clavinet: 'Clavinet',
    Harpsichord: 'Harpsichord',
    'Coupled harpsichord': 'Coupled Harpsichord',
    Celesta: 'Celesta'
  },
  organ: {
    'Drawbar organ': 'Drawbar Organ',
    'Jazz organ': 'Percussive Organ',
    'Chorused jazz organ': 'Detuned Organ 2',
    'Rock organ': 'Rock Organ',
    'Church organ': 'Church Organ',
    'Cathedral organ': 'Church Organ 2',
    Harmonium: 'Reed Organ',
    Accordion: 'Accordion',
    'Italian accordion': 'Italian Accordion',
    Bandoneon: 'Bandoneon'
  },
  synth: {
    'Saw lead': 'Saw Lead',
    Supersaw: 'Detuned Saw',
    'Square lead': 'Square Lead',
    'Sine lead': 'Sine Wave',
    'Calliope lead': 'Calliope Lead',
    'Chiff lead': 'Chiffer Lead',
    'Wire lead': 'Charang',
    'Voice lead': 'Solo Vox',
    'Fifths lead': '5th Saw Wave',
    'Fat lead': 'Bass & Lead',
    Polysynth: 'Polysynth',
    'Bell pad': 'Fantasia',
    'Warm pad': 'Warm Pad',
    'Choir pad': 'Space Voice',
    'Glass pad': 'Bowed Glass',
    'Metal pad': 'Metal Pad',
    'Halo pad': 'Halo Pad',
    'Sweep pad': 'Sweep Pad',
    'Soundtrack pad': 'Soundtrack',
    'Dark pad': 'Goblin',
    'Echo pad': 'Echo Drops',
    'Sci-fi pad': 'Star Theme',
    'Ice rain': 'Ice Rain',
    'Crystal bells': 'Crystal',
    'Atmosphere pluck': 'Atmosphere',
    'Bright keys': 'Brightness',
    'Synth voice': 'Synth Voice',
    'String machine': 'Synth Strings 1',
    'Soft synth strings': 'Synth Strings 2',
    'Wide synth strings': 'Synth Strings 3',
    'Synth brass': 'Synth Brass 1',
    'Soft synth brass': 'Synth Brass 2',
    'Analog brass': 'Synth Brass 3',
    'Synth horn': 'Synth Brass 4'
  },
  drums: {
    Timpani: 'Timpani',
    Taiko: 'Taiko Drum',
    'Concert bass drum': 'Concert Bass Drum',
    'Concert toms': 'Melodic Tom',
    'Power toms': 'Melo Tom 2',
    'Synth toms': 'Synth Drum',
    '808 toms': '808 Tom',
    Woodblock: 'Woodblock',
    'Temple blocks': 'Temple Blocks',
    Castanets: 'Castanets',
    Agogo: 'Agogo',
    'Reverse cymbal': 'Reverse Cymbal'
  },
  bass: {
    'Finger bass': 'Fingered Bass',
    'Pick bass': 'Picked Bass',
    'Upright bass': 'Acoustic Bass',
    'Fretless bass': 'Fretless Bass',
    'Slap bass': 'Slap Bass',
    'Pop bass': 'Pop Bass',
    'Analog bass': 'Synth Bass 1',
    'FM bass': 'Synth Bass 2',
    'Resonant bass': 'Synth Bass 3',
    'Rubber bass': 'Synth Bass 4'
  },
  strings: {
    'String ensemble': 'Strings Fast',
    'Slow strings': 'Strings Slow',
    'Tremolo strings': 'Strings Tremolo',
    'Pizzicato strings': 'Strings Pizzicato',
    'Full orchestra': 'Orchestral Pad',
    Violin: 'Violin',
    'Slow violin': 'Slow Violin',
    Viola: 'Viola',
    Cello: 'Cello',
    'Double bass': 'Contrabass',
    Harp: 'Harp',
    'Nylon guitar': 'Nylon String Guitar',
    'Steel guitar': 'Steel String Guitar',
    '12-string guitar': '12-String Guitar',
    'Jazz guitar': 'Jazz Guitar',
    'Lap steel': 'Hawaiian Guitar',
    'Clean guitar': 'Clean Guitar',
    'Muted guitar': 'Palm Muted Guitar',
    'Funk guitar': 'Funk Guitar',
    'Overdriven guitar': 'Overdrive Guitar',
    'Distorted guitar': 'Distortion Guitar',
    'Feedback guitar': 'Feedback Guitar',
    'Guitar harmonics': 'Guitar Harmonics',
    'Guitar feedback': 'Guitar Feedback',
    Mandolin: 'Mandolin',
    Banjo: 'Banjo',
    Sitar: 'Sitar',
    Shamisen: 'Shamisen',
    Koto: 'Koto',
    Taishogoto: 'Taisho Koto',
    'Hammered dulcimer': 'Dulcimer'
  },
  other: {
    Vibraphone: 'Vibraphone',
    Marimba: 'Marimba',
    Xylophone: 'Xylophone',
    Glockenspiel: 'Glockenspiel',
    'Music box': 'Music Box',
    Kalimba: 'Kalimba',
    'Steel pan': 'Steel Drums',
    'Tubular bells': 'Tubular Bells',
    'Church bell': 'Church Bell',
    'Hand bells': 'Tinker Bell',
    'Choir aahs': 'Choir Aahs',
    'Choir oohs': 'Voice Oohs',
    Trumpet: 'Trumpet',
    'Muted trumpet': 'Harmon Mute Trumpet',
    Trombone: 'Trombone',
    Tuba: 'Tuba',
    'French horns': 'French Horns',
    'Brass section': 'Brass Section',
    'Big band brass': 'Brass 2',
    'Soprano sax': 'Soprano Sax',
    'Alto sax': 'Alto Sax',
    'Tenor sax': 'Tenor Sax',
    'Baritone sax': 'Baritone Sax',
    Flute: 'Flute',
    Piccolo: 'Piccolo',
    Recorder: 'Recorder',
    'Pan flute': 'Pan Flute',
    Shakuhachi: 'Shakuhachi',
    Ocarina: 'Ocarina',
    Whistle: 'Whistle',
    'Blown bottle': 'Bottle Chiff',
    Clarinet: 'Clarinet',
    Oboe: 'Oboe',
    'English horn': 'English Horn',
    Bassoon: 'Bassoon',
    Harmonica: 'Harmonica',
    Bagpipes: 'Bagpipe',
    Shehnai: 'Shenai',
    'Orchestra hit': 'Orchestra Hit'
  }
}

// MuseScore's acoustic pianos are 100 MB each. The other presets here are ones that sound different in MuseScore.
const FLUID_PRESETS = {
  piano: {
    'Grand piano': 'Yamaha Grand Piano',
    'Bright piano': 'Bright Yamaha Grand',
    'Mellow piano': 'Mellow Yamaha Grand',
    'Honky-tonk piano': 'Honky Tonk',
    'Ballad FM piano': 'Legend EP 2'
  },
  synth: {
    'Vintage saw': 'Saw Wave',
    'Vintage square': 'Square Lead',
    'Vintage polysynth': 'Polysynth',
    'Vintage pad': 'Warm Pad',
    'Vintage sweep': 'Sweep Pad',
    'Vintage synth brass': 'Synth Brass 1',
    'Vintage synth strings': 'Synth Strings 1',
    'Silky synth strings': 'Synth Strings 2',
    'Resonant synth strings': 'Synth Strings 3',
    'Mellow synth brass': 'Synth Brass 2',
    'Velocity synth brass': 'Synth Brass 4',
    'Guitar synth': 'Charang',
    'Vintage fifths': 'Fifth Sawtooth Wave',
    'Vintage mono lead': 'Bass + Lead',
    'Bowed pad': 'Bowed Glass',
    'Steel pad': 'Metal Pad',
    'Airy pad': 'Halo Pad',
    'Film pad': 'Soundtrack',
    'Star pad': 'Star Theme',
    'Nylon pad': 'Atmosphere',
    'Shimmer keys': 'Brightness'
  },
  bass: {
    'Vintage synth bass': 'Synth Bass 1',
    'Vintage FM bass': 'Synth Bass 2'
  },
  strings: {
    'Studio strings': 'Strings',
    'Studio tremolo strings': 'Tremolo',
    'Studio slow strings': 'Slow Strings'
  },
  other: {
    'Chamber choir': 'Ahh Choir',
    'Studio flute': 'Flute'
  }
}

function listPresets (bankId, presetsByCategory) {
  return Object.entries(presetsByCategory).flatMap(([category, presets]) =>
    Object.entries(presets).map(([name, presetName]) => ({ name, category, source: { type: 'preset', bankId, presetName } }))
  )
}

export const MUSESCORE_INSTRUMENTS = listPresets('museScore', MUSESCORE_PRESETS)
export const FLUID_INSTRUMENTS = listPresets('fluid', FLUID_PRESETS)

// The notation is described in ../patterns.js and beside each composer.

export const HATS = {
  quarters: { hat: 'X... x... X... x...' },
  eighths: { hat: 'x.o. x.o. x.o. x.o.' },
  drivingEighths: { hat: 'X.x. X.x. X.x. X.x.', crash: 'x'.padEnd(64, '.') },
  sixteenths: { hat: 'xoxo xoxo xoxo xoxo' },
  gallop: { hat: 'x.xo x.xo x.xo x.xo' },
  skipping: { hat: 'x.o. x.oo x.o. x.oo' },
  openOnFour: { hat: 'x.o. x.o. x.o. x...', openHat: '.... .... .... ..x.' },
  openOnTwo: { hat: 'xoxo xo.. xoxo xoxo', openHat: '.... ..x. .... ....' },
  offbeatOpen: { hat: 'o... o... o... o...', openHat: '..x. ..x. ..x. ..x.' },
  offbeatSixteenths: { hat: 'oo.o oo.o oo.o oo.o', openHat: '..x. ..x. ..x. ..x.' },
  offbeatClosed: { hat: '..X. ..X. ..X. ..Xo' },
  ride: { ride: 'x.o. x.o. x.o. x.o.', pedalHat: '.... x... .... x...' }
}

export const BACKBEAT = '.... X... .... X...'
export const FOUR_ON_THE_FLOOR = 'X... X... X... X...'

export const SNARE_FILLS = [
  { snare: '.... .... .... X.ox' },
  { snare: '.... .... .... Xoxx' },
  { snare: '.... .... .... X..x' },
  { snare: '.... .... ..ox X.xo' }
]

export const TOM_FILLS = [
  { snare: '.... .... .... Xx..', highTom: '.... .... .... ..x.', lowTom: '.... .... .... ...X' },
  { snare: '.... .... Xxx. ....', highTom: '.... .... ...x x...', midTom: '.... .... .... .xx.', lowTom: '.... .... .... ...X' },
  { snare: '.... .... X.x. ....', midTom: '.... .... .... X...', lowTom: '.... .... .... ..X.' },
  { snare: '.... .... .... X.xx' }
]

export const SHAKERS = [
  { shaker: 'xoxo Xoxo xoxo Xoxo' },
  { shaker: 'x.xo x.xo x.xo x.xo' },
  { shaker: 'o.X. o.X. o.X. o.Xo' },
  { shaker: 'X.ox .oX. X.ox .oX.' },
  { tambourine: 'o.o. X.o. o.o. X.oo' },
  { tambourine: 'oooo Xooo oooo Xooo' },
  { shaker: 'x.o. x.o. x.o. x.o.', tambourine: '.... X... .... X..o' },
  { shaker: 'ooXo ooXo ooXo ooXo', tambourine: '.... .... .... X...' },
  { shaker: 'Xo.x Xo.x Xo.x Xoox' },
  { shaker: '.oXo .oXo .oXo .oXo' },
  { tambourine: '..x. ..x. ..x. .oxo' },
  { tambourine: 'x..o X..o x..o X.oo' },
  { shaker: 'X..x ..x. X..x ..xo', tambourine: '.... x... .... x...' },
  { shaker: 'x... x.oo x... x.oo', tambourine: '..o. .... ..o. ....' }
]

export const HAND_DRUMS = [
  { mutedConga: 'oo.. X.oo oo.. X...', highConga: '.... .... .... ..xx' },
  { mutedConga: 'o... X... o... X...', highConga: '.... ..xx .... ....', lowConga: '.... .... .... ..xx' },
  { highConga: '...x ..x. ...x ....', lowConga: 'x... .... ..x. ..x.' },
  { highBongo: 'X.o. x.o. X.o. ..o.', lowBongo: '.... .... .... x...' },
  { highBongo: '..xo ...x ..x. .o..', lowBongo: 'x... .x.. .... ..x.' },
  { mutedConga: '..x. .o.. ..x. .o..', lowConga: '.... ...x .... ...x', highConga: 'x... .... .x.. x...' },
  { highConga: '.... ..x. .x.. ..xo', lowBongo: '...x .... ...x ....' },
  { lowConga: 'x..x .... x... ....', highBongo: '.... x.ox ..x. x.o.' },
  { highConga: '..xo .... ..x. .xo.', mutedConga: 'o... X... o... X...' },
  { highBongo: 'xoo. x.o. xoo. ....', lowBongo: '.... .... .... X.x.' },
  { lowConga: '.... ..x. .... .x.x', mutedConga: 'X..o X... X..o ....' },
  { highConga: '.x.. .x.x .... x...', lowConga: '...x .... ..x. ..x.' },
  { highBongo: '...x .o.x ...x .o..', highConga: 'x... .... x... ..xx' }
]

export const STICKS = [
  { rim: '...x ..x. .... .x..' },
  { rim: 'x..x ..x. ..x. x...' },
  { clave: '..x. x... x..x ..x.' },
  { rim: '..x. .x.. x..x ..x.' },
  { clap: '.... x... .... x..o' },
  { rim: '.... ...x .x.. ..x.' },
  { cowbell: 'x... ..o. x..o ....' },
  { clave: '...x .... ..x. ...x' },
  { rim: 'x... ..x. .... x...' },
  { clap: '.... .... .... x.x.', rim: '.... x..o .... ....' },
  { rim: '.x.. .... ...x ..x.' },
  { clave: '.... x... ...x ....', clap: '.... .... .... x...' },
  { clap: '...x ..x. .... x...' }
]

export const PAD_PATTERNS = [
  'x--- ---- ---- ----',
  'x--- ---- x--- ----',
  'x--- --x- ---- ----',
  'x--- ---- ---- x---',
  '..x- ---- ---- ----',
  'x--- ---- --x- ----',
  'x--- ---- ---- --n- ---- ---- ---- ----',
  '.... x--- ---- ----'
]

export const EIGHTH_ARPEGGIOS = [
  '1-2- 3-4- 5-4- 3-2-',
  '1-3- 2-3- 4-3- 2-3-',
  '1-2- 3-1- 2-3- 4-3-',
  '4-3- 2-1- 4-3- 2-3-',
  '1--- 3-4- --3- 2---',
  '1-3- 4-5- ---- 4-3-',
  '1-4- 2-4- 3-4- 2-4-',
  '3--2 --1- 4--3 --2-'
]

export const SIXTEENTH_ARPEGGIOS = [
  '1234 1234 1234 1234',
  '1234 5432 1234 5432',
  '1324 3546 1324 3542',
  '4321 4321 5432 4321',
  '1231 2312 3123 1243',
  '1.14 .13. 1.14 .23.',
  '1413 1412 1413 1452',
  '13.4 .31. 24.5 .42.'
]

export const MELODY_RHYTHMS = {
  sparse: [
    'x--- --x- x--- ---- ..x- x-x- ---- ....',
    '..x- x-x- ---- x--- x--- ---- .... ....',
    'x--x --x- ---- .... x--x --x- --x- ----',
    '.... x-x- x--x ---- x--- --x- ---- ....',
    'x-x- ---- ..x- x--- x--- ---- ..x- x---'
  ],
  singing: [
    'x-x- x-x- --x- x--- x-x- x--- ---- ....',
    '..x- x-x- x--x --x- x--- x--- ---- ..x-',
    'x--x --x- x-x- x--- x--x --x- ---- ....',
    'x--- x-x- --x- x-x- x--- --x- ---- ....',
    '..x- x-x- x-x- --x- --x- x-x- ---- ....'
  ],
  syncopated: [
    'x..x ..x. .xx- ..x. x--. .x.x ---. ....',
    '..xx .x.x x--. ..x. .x.x x--- .... ....',
    'x.xx .x-. ..x. xx-. .... x.xx .x-- ....',
    'x--x --x- ..x. x.x. x--x --x- .... .xx.',
    '.xx. x..x -.x. x--. ..x. .xx- --.. ....'
  ],
  long: [
    'x--- ---- x--- x--- x--- ---- ---- ....',
    'x--- ---- ---- x-x- x--- ---- x--- ----',
    '.... x--- x--- x--- x--- --x- x--- ----',
    'x--- --x- x--- ---- x--- ---- ---- x---'
  ]
}

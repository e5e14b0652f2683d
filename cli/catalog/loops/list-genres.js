import { CINEMATIC } from './genres/cinematic.js'
import { DRUM_AND_BASS } from './genres/drum-and-bass.js'
import { FUNK } from './genres/funk.js'
import { HIP_HOP } from './genres/hip-hop.js'
import { HOUSE } from './genres/house.js'
import { JAZZ } from './genres/jazz.js'
import { LATIN } from './genres/latin.js'
import { LO_FI } from './genres/lo-fi.js'
import { POP } from './genres/pop.js'
import { REGGAE } from './genres/reggae.js'
import { RNB } from './genres/rnb.js'
import { ROCK } from './genres/rock.js'
import { SYNTHWAVE } from './genres/synthwave.js'
import { TECHNO } from './genres/techno.js'
import { TRAP } from './genres/trap.js'

/** Append new genres: a part avoids the combinations that earlier genres used, so a new order changes published loops. */
export function listGenres () {
  return [HIP_HOP, HOUSE, LO_FI, FUNK, ROCK, POP, TRAP, RNB, TECHNO, DRUM_AND_BASS, REGGAE, JAZZ, LATIN, SYNTHWAVE, CINEMATIC]
}

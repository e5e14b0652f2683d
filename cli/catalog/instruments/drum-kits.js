// Maps the name that the app shows to the name of a General MIDI kit in the MuseScore bank.
const ACOUSTIC_KITS = {
  'Studio kit': 'Standard',
  'Session kit': 'Standard 4',
  'Room kit': 'Room',
  'Live room kit': 'Room 3',
  'Rock kit': 'Power',
  'Arena kit': 'Power 2',
  'Jazz kit': 'Jazz',
  'Bebop kit': 'Jazz 3',
  'Brush kit': 'Brush',
  'Eighties kit': 'Electronic',
  '808 kit': 'TR-808'
}

const ANALOG_TOMS = { lowTom: ['elec_fuzz_tom', -5], midTom: ['elec_fuzz_tom', 0], highTom: ['elec_fuzz_tom', 5] }
const ACOUSTIC_TOMS = { lowTom: 'drum_tom_lo_hard', midTom: 'drum_tom_mid_hard', highTom: 'drum_tom_hi_hard' }
const CYMBALS = { crash: 'drum_splash_hard', ride: 'ride_tri' }

// A drum is the name of a CC0 one-shot, or [name, semitones]. The drums that a kit omits come from the 808 kit.
const ELECTRONIC_KITS = {
  'Boom bap kit': { kick: 'drum_heavy_kick', snare: 'sn_dub', tightSnare: 'drum_snare_hard', hat: 'hat_zild', openHat: 'drum_cymbal_open', ...ACOUSTIC_TOMS, ...CYMBALS },
  'Dusty kit': { kick: 'bd_jazz', snare: ['drum_snare_soft', -2], rim: 'perc_snap', hat: ['drum_cymbal_closed', -2], openHat: ['drum_cymbal_open', -3], ...ACOUSTIC_TOMS, ...CYMBALS },
  'Trap kit': { kick: 'bd_tek', snare: ['sn_generic', 2], tightSnare: 'elec_hi_snare', hat: 'hat_sci', openHat: 'hat_cats', rim: 'perc_snap2' },
  'Drill kit': { kick: 'bd_sone', snare: ['sn_zome', 3], hat: 'hat_star', openHat: 'hat_noiz', rim: 'tbd_perc_tap_1' },
  'House kit': { kick: 'bd_haus', snare: 'sn_generic', hat: 'hat_cab', openHat: 'hat_gump', ride: 'ride_via', crash: 'drum_splash_soft' },
  'Deep house kit': { kick: 'bd_klub', snare: ['sn_dolf', -1], rim: 'perc_snap', hat: 'hat_tap', openHat: 'hat_mess', ...CYMBALS },
  'Techno kit': { kick: 'bd_zome', snare: 'elec_snare', hat: 'hat_raw', openHat: 'hat_metal', ride: 'ride_via', rim: 'tbd_perc_tap_2', ...ANALOG_TOMS },
  'Warehouse kit': { kick: 'bd_mehackit', snare: 'elec_mid_snare', hat: 'hat_zan', openHat: 'hat_len', crash: 'elec_cymbal', cowbell: 'elec_bell', ...ANALOG_TOMS },
  'Breakbeat kit': { kick: 'drum_bass_hard', snare: ['drum_snare_hard', 2], tightSnare: 'sn_dolf', hat: 'drum_cymbal_closed', pedalHat: 'drum_cymbal_pedal', openHat: 'drum_cymbal_open', cowbell: 'drum_cowbell', ...ACOUSTIC_TOMS, ...CYMBALS },
  'Jungle kit': { kick: ['bd_tek', 2], snare: ['sn_dolf', 2], tightSnare: ['sn_dub', 4], hat: 'hat_gem', openHat: 'hat_gnu', ...ACOUSTIC_TOMS, ...CYMBALS },
  'Dance pop kit': { kick: ['bd_haus', -2], snare: 'sn_zome', rim: 'perc_snap2', hat: 'hat_yosh', openHat: 'hat_cats', ...ANALOG_TOMS, ...CYMBALS },
  'Chip kit': { kick: 'bd_chip', snare: 'elec_hi_snare', hat: 'hat_zap', openHat: 'hat_psych', rim: 'elec_blip', cowbell: 'elec_beep', clave: 'elec_tick', crash: 'elec_cymbal', ...ANALOG_TOMS },
  'Glitch kit': { kick: 'bd_zum', snare: 'elec_flip', clap: 'perc_swash', hat: 'tbd_perc_hat', openHat: 'glitch_perc2', rim: 'tbd_perc_blip', lowTom: 'elec_bong', midTom: 'elec_plip', highTom: 'elec_twip', cowbell: 'elec_ping' },
  'Tabla kit': { kick: 'tabla_ghe2', snare: 'tabla_na', clap: 'tabla_dhec', hat: 'tabla_te1', openHat: 'tabla_na_o', rim: 'tabla_ke1', lowTom: 'tabla_ghe6', midTom: 'tabla_tun1', highTom: 'tabla_tas1', crash: 'tabla_re', ride: 'tabla_na_s' }
}

export const DRUM_KITS = [
  ...Object.entries(ACOUSTIC_KITS).map(([name, presetName]) => ({ name, source: { type: 'preset', bankId: 'museScore', presetName } })),
  ...Object.entries(ELECTRONIC_KITS).map(([name, drums]) => ({ name, source: { type: 'oneShotKit', drums } }))
].map((kit) => ({ ...kit, category: 'drums' }))

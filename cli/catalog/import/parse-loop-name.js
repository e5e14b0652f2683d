import path from 'node:path'
import { MAX_NAME_LENGTH, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@roomtone/domain/limits.js'
import { getPitchClass, PITCH_CLASS_NAMES } from '@roomtone/domain/pitch.js'
import { findGenre, findLoopInstrument } from './keywords.js'

const UNPITCHED_INSTRUMENTS = ['drums', 'percussion', 'fx']
// A smaller bare number is more likely to count the file within its pack.
const MIN_BARE_BPM = 60
const ACCIDENTAL_SEMITONES = { '#': 1, s: 1, sharp: 1, b: -1, flat: -1 }

const TEMPO_PATTERNS = [/(^| )(\d{2,3}(?:\.\d+)?) bpm( |$)/i, /(^| )(?:bpm|tempo) (\d{2,3}(?:\.\d+)?)( |$)/i]
const KEY_PATTERN = /(?<=^| )(?:key )?([A-G])(#|b| ?sharp| ?flat|s(?= ?m))?(?: ?(major|minor|maj|min|m)(?: [679](?= |$))?)?(?= |$)/gi

/** Splits at separators, at changes between letters and digits, and between the words of camel case. */
function splitWords (text) {
  return text
    .normalize('NFC')
    .replaceAll('♯', '#')
    .replaceAll('♭', 'b')
    .replace(/(\d),(\d ?bpm)/i, '$1.$2')
    .replace(/(?<!\d)\.|\.(?!\d)/g, ' ')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .match(/\d+(\.\d+)?|[\p{L}#&]+/gu) ?? []
}

function extractTempos (text) {
  const isTempo = (bpm) => bpm >= MIN_TEMPO_BPM && bpm <= MAX_TEMPO_BPM
  const match = TEMPO_PATTERNS.map((pattern) => text.match(pattern)).find((found) => found && isTempo(Number(found[2])))
  if (match) return { bpmCandidates: [Number(match[2])], remainder: text.replace(match[0], ' ') }

  const isBareTempo = (word) => Number(word) >= MIN_BARE_BPM && isTempo(Number(word))
  const words = text.split(' ')
  return {
    bpmCandidates: [...new Set(words.filter(isBareTempo).map(Number))],
    remainder: words.filter((word) => !isBareTempo(word)).join(' ')
  }
}

function formatKey ([, letter, accidental = '', mode = '']) {
  const semitones = ACCIDENTAL_SEMITONES[accidental.trim().toLowerCase()] ?? 0
  const tonic = PITCH_CLASS_NAMES[getPitchClass(PITCH_CLASS_NAMES.indexOf(letter.toUpperCase()) + semitones)]
  return /^m(in|inor)?$/i.test(mode) ? `${tonic}m` : tonic
}

/** A lone letter can also name a variation, so a key with a mode or an accidental wins over it. */
function extractKey (text) {
  const matches = [...text.matchAll(KEY_PATTERN)]
  const candidates = [matches.filter((match) => match[3]), matches.filter((match) => match[2]), matches].find((group) => group.length > 0)
  if (!candidates || new Set(candidates.map(formatKey)).size > 1) return { key: null, remainder: text }
  const [match] = candidates
  return { key: formatKey(match), remainder: `${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}` }
}

/**
 * Reads what a loop's path says about it. The file's name comes first, then its directories from the innermost.
 * A field that the path does not give is null. Several bare numbers give several `bpmCandidates`.
 */
export function parseLoopName (relativePath) {
  const { dir: directory, name: fileName } = path.parse(relativePath)
  const wordLists = [fileName, ...directory.split(path.sep).reverse()].map(splitWords)
  const findInPath = (find) => wordLists.map(find).find(Boolean) ?? null

  const instrument = findInPath(findLoopInstrument)
  const isPitched = !UNPITCHED_INSTRUMENTS.includes(instrument)
  const parts = wordLists.map((words) => {
    const { bpmCandidates, remainder } = extractTempos(words.join(' '))
    return { bpmCandidates, ...(isPitched ? extractKey(remainder) : { key: null, remainder }) }
  })

  return {
    name: (parts[0].remainder.trim().replace(/ +/g, ' ') || fileName).slice(0, MAX_NAME_LENGTH),
    genre: findInPath(findGenre),
    instrument,
    isPitched,
    key: parts.find((part) => part.key)?.key ?? null,
    bpmCandidates: parts.find((part) => part.bpmCandidates.length > 0)?.bpmCandidates ?? []
  }
}

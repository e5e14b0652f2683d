import { useState } from 'react'
import { isTuner } from '@roomtone/domain/operations/tuner-policy.js'

/**
 * The id of the one open card, or null; the engine meters one effect at a time. At first, and when a preset
 * replaces the open effect, it is the Vocal Tuner or else the last effect.
 */
export function useExpandedEffect (effects) {
  const [expandedId, setExpandedId] = useState(undefined)
  const fallbackId = (effects.find(isTuner) ?? effects.at(-1))?.id
  const isStale = expandedId !== null && !effects.some(({ id }) => id === expandedId)
  if (isStale && expandedId !== fallbackId) setExpandedId(fallbackId)
  return [expandedId, setExpandedId]
}

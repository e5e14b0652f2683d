import { COLOR_COUNT } from './limits.js'

export const DELETED_USER_NAME = 'Deleted user'

export function createOwnerMember ({ userId, displayName }) {
  return { userId, displayName, colorIndex: 0, role: 'owner' }
}

/** Returns what the app shows of each membership, in the order of joining. */
export function convertMembershipsToMembers (memberships) {
  return [...memberships]
    .sort((left, right) => left.joinedAt - right.joinedAt)
    .map(({ userId, displayName, colorIndex, role }) => ({ userId, displayName, colorIndex, role }))
}

/** Returns the first of the colors that the fewest members have. */
export function chooseColorIndex (members) {
  const useCounts = new Array(COLOR_COUNT).fill(0)
  for (const { colorIndex } of members) useCounts[colorIndex]++
  return useCounts.indexOf(Math.min(...useCounts))
}

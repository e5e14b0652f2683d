/** Returns an error with the fields that the backend and auth services reject with. */
export function createCallError ({ code, reason = null, details }) {
  return Object.assign(new Error(reason ?? code), { code, reason, details })
}

export function createNetworkError () {
  return createCallError({ code: 'unavailable' })
}

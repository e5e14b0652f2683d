// Everything on the device is stored under its user, so another account never sees or sends it.

export function getUserStorageKey (userId, relativeKey) {
  return `users/${userId}/${relativeKey}`
}

export function getUserDirectory (rootDirectory, userId) {
  return `${rootDirectory}/users/${userId}`
}

/** Returns a path in the user's documents directory. */
export function getUserPath (fileSystem, userId, relativePath) {
  return `${getUserDirectory(fileSystem.documentsDirectory, userId)}/${relativePath}`
}

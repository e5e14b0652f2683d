const FORMAT_VERSION = 1

// Everything in these files is a copy of what the server has, so a file that cannot be read or written is not an error.

/** Resolves null if the file is missing, damaged or in another format. */
export async function readCacheFile (fileSystem, path) {
  try {
    if (!await fileSystem.exists(path)) return null
    const { formatVersion, content } = JSON.parse(await fileSystem.readText(path))
    return formatVersion === FORMAT_VERSION ? content : null
  } catch {
    return null
  }
}

/** Resolves whether the file was written. */
export async function writeCacheFile (fileSystem, path, content) {
  try {
    await fileSystem.writeText(path, JSON.stringify({ formatVersion: FORMAT_VERSION, content }))
    return true
  } catch {
    return false
  }
}

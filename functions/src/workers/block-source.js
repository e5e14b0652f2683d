/** Returns the `readBlock` handler behind a worker's `createRemoteFiles`. */
export function createBlockSource (mediaStore) {
  return async function readBlock (key, range, destination) {
    destination.set(await mediaStore.get(key, range))
  }
}

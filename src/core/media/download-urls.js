import { weakMapMemoize } from '@reduxjs/toolkit'
import { MAX_DOWNLOAD_URL_COUNT } from '@roomtone/domain/assets/layout.js'
import DataLoader from 'dataloader'

/**
 * Opening a project needs a URL for each track's peaks and first segment. One request is in flight at a time, and the
 * keys that are needed meanwhile share the next, so a burst waits for one cold start and checks the membership once.
 */
function createUrlSigner (mediaStore) {
  let lastRequest = Promise.resolve()

  function requestUrls (keys) {
    const urls = mediaStore.getUrls(keys)
    lastRequest = Promise.allSettled([urls])
    return urls
  }

  const loader = new DataLoader(requestUrls, {
    // URLs expire.
    cache: false,
    maxBatchSize: MAX_DOWNLOAD_URL_COUNT,
    batchScheduleFn: (sendBatch) => lastRequest.then(sendBatch)
  })
  return { getUrl: (key) => loader.load(key), warmUp: () => Promise.allSettled([requestUrls([])]) }
}

// One for each project, because the server refuses a whole request if any key is in a project that the user has lost.
const getUrlSigner = weakMapMemoize((mediaStore, _projectId) => createUrlSigner(mediaStore))

/** `projectId` is null for a key of the catalog. */
export async function getDownloadUrl ({ mediaStore, projectId, key }) {
  const url = await getUrlSigner(mediaStore, projectId).getUrl(key)
  if (url === null) throw new Error(`key must name a file of an available asset, received ${key}`)
  return url
}

/** Makes an empty request, so that the function's cold start overlaps the loading of the project. */
export function warmUpUrlSigning ({ mediaStore, projectId }) {
  return getUrlSigner(mediaStore, projectId).warmUp()
}

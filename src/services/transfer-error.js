/** Throws unless `statusCode` is 2xx. It is undefined when the request got no response. */
export function checkTransferStatus (method, statusCode) {
  if (statusCode >= 200 && statusCode < 300) return
  const error = new Error(`${method} expected a 2xx status, received ${statusCode}`)
  throw Object.assign(error, { statusCode: statusCode || undefined })
}

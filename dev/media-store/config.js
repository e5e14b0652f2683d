export const DEV_CREDENTIALS = {
  bucket: 'roomtone',
  region: 'us-east-1',
  accessKeyId: 'dev-access-key',
  secretAccessKey: 'dev-secret-key'
}

/** Returns the `createS3MediaStore` configuration for the fake store on `port`. */
export function getDevMediaStoreConfig (port) {
  return { ...DEV_CREDENTIALS, endpoint: `http://127.0.0.1:${port}` }
}

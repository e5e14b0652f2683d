import { AwsV4Signer } from 'aws4fetch'
import { DEV_CREDENTIALS } from './config.js'

const AMZ_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/

function isUnexpired (searchParams) {
  const signedAtMs = Date.parse(searchParams.get('X-Amz-Date').replace(AMZ_DATE_PATTERN, '$1-$2-$3T$4:$5:$6Z'))
  return Date.now() <= signedAtMs + Number(searchParams.get('X-Amz-Expires')) * 1000
}

/** Checks a request's Signature Version 4 query parameters: method, path, signed headers and expiry. */
export async function hasValidSignature ({ request, url }) {
  const { searchParams } = url
  const requiredNames = ['X-Amz-Signature', 'X-Amz-Date', 'X-Amz-Expires', 'X-Amz-SignedHeaders']
  if (!requiredNames.every((name) => searchParams.has(name)) || !isUnexpired(searchParams)) return false

  const unsignedUrl = new URL(url)
  unsignedUrl.searchParams.delete('X-Amz-Signature')
  const signedHeaderNames = searchParams.get('X-Amz-SignedHeaders').split(';')
  const signer = new AwsV4Signer({
    ...DEV_CREDENTIALS,
    service: 's3',
    method: request.method,
    url: unsignedUrl,
    headers: Object.entries(request.headers).filter(([name]) => signedHeaderNames.includes(name)),
    datetime: searchParams.get('X-Amz-Date'),
    signQuery: true,
    allHeaders: true
  })
  return await signer.signature() === searchParams.get('X-Amz-Signature')
}

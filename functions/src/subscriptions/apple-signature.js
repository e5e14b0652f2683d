import { X509Certificate as ParsedCertificate } from '@peculiar/x509'
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose'
import { X509Certificate } from 'node:crypto'

import { InvalidReceiptError } from './invalid-receipt-error.js'

// Apple's root also signs developers' certificates. These extensions mark the App Store's own chain.
export const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1'
export const INTERMEDIATE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1'
const CHAIN_LENGTH = 3

const parseCertificate = (base64Der) => new X509Certificate(Buffer.from(base64Der, 'base64'))
const hasExtension = (certificate, oid) => new ParsedCertificate(certificate.raw).getExtension(oid) !== null
const isIssuedBy = (certificate, issuer) => issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)
const isValidAt = (certificate, timeMs) => Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo)

function getTrustedSigningKey ({ chain, rootCertificate, signedDate }) {
  if (chain?.length !== CHAIN_LENGTH) throw new Error(`x5c must hold ${CHAIN_LENGTH} certificates, received ${chain?.length}`)
  // The root that the chain carries is ignored in favor of the configured one.
  const [leaf, intermediate, root] = [chain[0], chain[1], rootCertificate].map(parseCertificate)
  if (!isIssuedBy(leaf, intermediate) || !isIssuedBy(intermediate, root)) {
    throw new Error('x5c does not chain to the configured root certificate')
  }
  if (!hasExtension(leaf, RECEIPT_SIGNING_OID) || !hasExtension(intermediate, INTERMEDIATE_AUTHORITY_OID)) {
    throw new Error('x5c is not an App Store signing chain')
  }
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedDate))) throw new Error(`x5c was not valid at signedDate ${signedDate}`)
  return leaf.publicKey
}

/** Returns the payload of a JWS that the App Store signed. `rootCertificate` is base64 DER. */
export async function verifyAppleSignature (jws, rootCertificate) {
  try {
    const payload = decodeJwt(jws)
    const publicKey = getTrustedSigningKey({ chain: decodeProtectedHeader(jws).x5c, rootCertificate, signedDate: payload.signedDate })
    await compactVerify(jws, publicKey, { algorithms: ['ES256'] })
    return payload
  } catch (error) {
    throw new InvalidReceiptError(`App Store signature is invalid: ${error.message}`, { cause: error })
  }
}

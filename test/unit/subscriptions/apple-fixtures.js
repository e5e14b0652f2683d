import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { YEARLY_PRODUCT_ID } from '@roomtone/domain/subscription.js'
import { CompactSign } from 'jose'
import { subtle, webcrypto } from 'node:crypto'

import { INTERMEDIATE_AUTHORITY_OID, RECEIPT_SIGNING_OID } from '#functions/subscriptions/apple-signature.js'

export const BUNDLE_ID = 'com.roomtone.app'
export const SIGNED_AT = Date.UTC(2030, 0, 1)
export const EXPIRES_AT = Date.UTC(2031, 0, 1)

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const ASN1_NULL = new Uint8Array([5, 0])

async function createCertificate ({ name, issuer, isAuthority, oid, notAfter = new Date(EXPIRES_AT) }) {
  const keys = await subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(Date.UTC(2020, 0, 1)),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(isAuthority), ...(oid ? [new Extension(oid, false, ASN1_NULL)] : [])]
  }, webcrypto)
  return { name, keys, base64: certificate.toString('base64') }
}

/** Returns a root certificate, and a function that signs payloads under it as the App Store does. */
export async function createSigningChain (leafOptions = {}) {
  const root = await createCertificate({ name: 'Test Root', isAuthority: true })
  const intermediate = await createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isAuthority: true,
    oid: INTERMEDIATE_AUTHORITY_OID
  })
  const leaf = await createCertificate({
    name: 'Test Leaf',
    issuer: intermediate,
    isAuthority: false,
    oid: RECEIPT_SIGNING_OID,
    ...leafOptions
  })
  return {
    rootCertificate: root.base64,
    signPayload: (payload) => new CompactSign(Buffer.from(JSON.stringify({ signedDate: SIGNED_AT, ...payload })))
      .setProtectedHeader({ alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] })
      .sign(leaf.keys.privateKey)
  }
}

export function buildTransaction (fields) {
  return {
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: YEARLY_PRODUCT_ID,
    originalTransactionId: '1000',
    appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
    purchaseDate: SIGNED_AT,
    expiresDate: EXPIRES_AT,
    ...fields
  }
}

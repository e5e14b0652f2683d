import { InvalidReceiptError } from '#functions/subscriptions/invalid-receipt-error.js'
import { decodeSandboxReceipt } from './sandbox-receipt.js'

async function verifyReceipt (receipt = '') {
  const purchase = decodeSandboxReceipt(receipt)
  if (!purchase) throw new InvalidReceiptError('receipt is not a sandbox receipt')
  return purchase
}

export function createSandboxVerifiers () {
  const verifier = { verifyReceipt, verifyNotification: ({ signedPayload }) => verifyReceipt(signedPayload) }
  return { apple: verifier, google: verifier }
}

/** The store did not issue this receipt, or issued it for another app, product or environment. */
export class InvalidReceiptError extends Error {
  name = 'InvalidReceiptError'
}

const PREFIX = 'sandbox:'

/** A sandbox receipt is an unsigned VerifiedPurchase, which only the dev functions accept. */
export const encodeSandboxReceipt = (purchase) => PREFIX + JSON.stringify(purchase)

export const decodeSandboxReceipt = (receipt) => receipt.startsWith(PREFIX) ? JSON.parse(receipt.slice(PREFIX.length)) : null

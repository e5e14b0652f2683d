/** A failure that the developer can fix from its message alone, so it is printed without a stack trace. */
export class StartError extends Error {}

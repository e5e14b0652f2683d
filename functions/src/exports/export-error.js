const FAILURE_MESSAGES = {
  empty: 'The project has no audible clip',
  silent: 'The mix is silent',
  stemsTooLarge: 'The stems exceed the archive size limit'
}

/** A property of the project that prevents its export, which a retry cannot fix. */
export class ExportError extends Error {
  constructor (reason) {
    super(FAILURE_MESSAGES[reason])
    this.reason = reason
  }
}

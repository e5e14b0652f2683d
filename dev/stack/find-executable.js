import which from 'which'

/** Returns the full path of the first of `names` (commands on PATH, or paths) that exists, or undefined. */
export function findExecutable (names) {
  return names.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
}

const ROOT_PATHS = ['/projects', '/sign-in']

/** Returns the path that Android's back button leads to, or null where it leaves the app. */
export function getParentPath (pathname) {
  if (ROOT_PATHS.includes(pathname)) return null
  // An unknown parent redirects to the home page of the current session.
  return pathname.slice(0, pathname.lastIndexOf('/')) || '/projects'
}

const NON_ASCII_PATTERN = /[^ -~]/

/** Ignores case, accents and hyphens, so that "lofi" finds "Lo-fi" and "hip hop" finds "Hip-hop". */
export function normalizeSearchText (text) {
  const lowerCaseText = text.toLowerCase().replaceAll('-', '')
  // Unicode normalization is a slow platform call in Hermes, and few names need it.
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText
  return lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '').replaceAll('♯', '#').replaceAll('♭', 'b')
}

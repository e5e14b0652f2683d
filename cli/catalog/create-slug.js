export function createSlug (text) {
  return text.normalize('NFD').replace(/\p{Mark}/gu, '').toLowerCase().replace(/&/g, 'n').replace(/[^a-z0-9]+/g, '-').replace(/^-|-$/g, '')
}

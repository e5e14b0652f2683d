import { normalizeSearchText } from '@roomtone/domain/search-text.js'

const FILTER_PREDICATES = {
  all: () => true,
  music: (project) => project.type === 'music',
  podcast: (project) => project.type === 'podcast',
  shared: (project) => project.members.length > 1
}

export const PROJECT_FILTERS = Object.keys(FILTER_PREDICATES)

/** Keeps the projects whose title contains every word of `query`, whatever its case or accents. */
export function filterProjects (projects, { filter, query }) {
  const words = normalizeSearchText(query).split(/\s+/)
  return projects.filter((project) => {
    const title = normalizeSearchText(project.title)
    return FILTER_PREDICATES[filter](project) && words.every((word) => title.includes(word))
  })
}

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { filterProjects } from '#core/project-list/filter-projects.js'

const PROJECTS = [
  { title: 'Café sessions', type: 'music', members: [{}] },
  { title: 'Episode 14', type: 'podcast', members: [{}] },
  { title: 'Night bus', type: 'music', members: [{}, {}] }
]

const findTitles = (criteria) => filterProjects(PROJECTS, { filter: 'all', query: '', ...criteria }).map(({ title }) => title)

test('search ignores case, accents and surrounding spaces', () => {
  assert.deepEqual(findTitles({ query: ' CAFE ' }), ['Café sessions'])
})

test('search matches words in any order', () => {
  assert.deepEqual(findTitles({ query: 'bus night' }), ['Night bus'])
})

test('the podcast filter keeps podcasts', () => {
  assert.deepEqual(findTitles({ filter: 'podcast' }), ['Episode 14'])
})

test('the shared filter keeps projects with several members', () => {
  assert.deepEqual(findTitles({ filter: 'shared' }), ['Night bus'])
})

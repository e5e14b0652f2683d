import '../enforce-indexes.js'

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { adminFirestore } from '../helpers.js'

// Every other test relies on these refusals to show that the functions' queries have their indexes.
const unindexedQueries = {
  'a collection group query without an override': adminFirestore.collectionGroup('markers').where('name', '==', 'Intro'),
  'an equality filter with a range on another field': adminFirestore.collection('invites').where('status', '==', '').where('createdAt', '>', 0),
  'an order that the field\'s override omits': adminFirestore.collection('invites').orderBy('expiresAt', 'desc')
}

for (const [description, query] of Object.entries(unindexedQueries)) {
  test(`the tests refuse ${description}`, () => assert.rejects(async () => query.get(), /has no index/))
}

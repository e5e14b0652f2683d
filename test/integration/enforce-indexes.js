// The emulator answers any query. Importing this module makes the Admin SDK refuse, as Cloud Firestore does, a query that
// firestore.indexes.json has no index for.

import { readFileSync } from 'node:fs'

import isEqual from 'fast-deep-equal'
import { Query } from 'firebase-admin/firestore'

const EQUALITY_OPERATORS = ['EQUAL', 'IS_NULL', 'IN', 'ARRAY_CONTAINS']

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'))

function listFilters (filter) {
  if (!filter) return []
  return filter.compositeFilter?.filters.flatMap(listFilters) ?? [filter.fieldFilter ?? filter.unaryFilter]
}

/** A field without an override has an index in each order, for its own collection only. */
function hasSingleFieldIndex ({ collectionGroup, queryScope }, { fieldPath, ...mode }) {
  const override = fieldOverrides.find((candidate) => candidate.collectionGroup === collectionGroup && candidate.fieldPath === fieldPath)
  return override ? override.indexes.some((index) => isEqual(index, { ...mode, queryScope })) : queryScope === 'COLLECTION'
}

function listIndexFields ({ where, orderBy = [] }) {
  const equalityFields = []
  const orders = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]))
  for (const { field: { fieldPath }, op: operator } of listFilters(where)) {
    const mode = operator === 'ARRAY_CONTAINS' ? { arrayConfig: 'CONTAINS' } : { order: 'ASCENDING' }
    if (EQUALITY_OPERATORS.includes(operator)) equalityFields.push({ fieldPath, ...mode })
    else if (!orders.has(fieldPath)) orders.set(fieldPath, 'ASCENDING')
  }
  orders.delete('__name__')
  return { equalityFields, orderedFields: [...orders].map(([fieldPath, order]) => ({ fieldPath, order })) }
}

function checkIndex (structuredQuery) {
  const [{ collectionId, allDescendants }] = structuredQuery.from
  const scope = { collectionGroup: collectionId, queryScope: allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION' }
  const { equalityFields, orderedFields } = listIndexFields(structuredQuery)
  const fields = [...equalityFields, ...orderedFields]
  // Firestore merges single-field indexes for a query that has only equality filters.
  const needsCompositeIndex = orderedFields.length > 0 && fields.length > 1
  const isIndexed = needsCompositeIndex
    ? indexes.some((index) => isEqual(index, { ...scope, fields }))
    : fields.every((field) => hasSingleFieldIndex(scope, field))
  if (!isIndexed) throw new Error(`firestore.indexes.json has no index for ${JSON.stringify({ ...scope, fields })}`)
}

// Every query passes through this method, also in a transaction or an aggregation.
const { toProto } = Query.prototype
Query.prototype.toProto = function (...parameters) {
  const request = toProto.apply(this, parameters)
  checkIndex(request.structuredQuery)
  return request
}

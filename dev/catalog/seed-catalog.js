import { getInstrumentMetadata, listInstruments } from '#cli/catalog/instruments/list-instruments.js'
import { getLoopMetadata, listLoops } from '#cli/catalog/loops/list-loops.js'
import { publishMetadata } from '#cli/catalog/publish-metadata.js'

/** Publishes the metadata alone. The dev media store builds each sound on its first request. */
export async function seedCatalog ({ firestore }) {
  await publishMetadata(firestore, 'instrument', listInstruments().map(getInstrumentMetadata))
  await publishMetadata(firestore, 'loop', listLoops().map((loop, order) => getLoopMetadata(loop, order)))
}

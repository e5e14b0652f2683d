import { findInstrument } from '#cli/catalog/instruments/list-instruments.js'
import { startBuilder } from '#cli/catalog/start-builder.js'

/** Builds the sample sets of catalog instruments into `mediaStore`. */
export async function storeCatalogInstruments (mediaStore, instrumentIds) {
  const unknownId = instrumentIds.find((instrumentId) => !findInstrument(instrumentId))
  if (unknownId !== undefined) throw new RangeError(`instrumentId must name a catalog instrument, received "${unknownId}"`)

  const builder = await startBuilder(1)
  try {
    for (const instrumentId of instrumentIds) {
      const { objects } = await builder.buildItem('instrument', findInstrument(instrumentId))
      for (const [key, bytes] of objects) await mediaStore.put(key, bytes)
    }
  } finally {
    await builder.stop()
  }
}

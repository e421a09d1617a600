// Imported layers live in the database, so that every node has them and a backup is whole.
import { createHash } from 'node:crypto'
import { deserialize, serialize } from 'node:v8'
import { inTransaction } from '@/database/transaction'
import { OperatorError } from '@/errors'
import { PLACE_SOURCES, PlaceChunk, PlaceLayer, type PlaceSource, type StoredPlaceLayer } from '@/models/PlaceLayer'
import type { Imports } from './cache'
import type { Layer } from './format'

const CHUNK_BYTES = 4 * 2 ** 20

/** The layers changed between two reads. */
export class LayersChanged extends OperatorError {
  constructor() {
    super('Another command changed the imported places meanwhile, so this one changed nothing. Run it again.')
  }
}

export const digestOf = (bytes: Buffer): string => createHash('sha256').update(bytes).digest('hex')

export const inOverrideOrder = <Item extends { _id: PlaceSource }>(layers: Item[]): Item[] =>
  PLACE_SOURCES.flatMap((source) => layers.filter(({ _id }) => _id === source))

export const listLayers = async (): Promise<StoredPlaceLayer[]> => inOverrideOrder(await PlaceLayer.find({ _id: { $in: PLACE_SOURCES } }).lean())

export const readLayer = async ({ _id, digest }: StoredPlaceLayer): Promise<Layer> => {
  const bytes = Buffer.concat((await PlaceChunk.find({ source: _id }).sort({ order: 1 })).map((chunk) => chunk.bytes))
  if (digestOf(bytes) !== digest) {
    throw new LayersChanged()
  }
  return deserialize(bytes)
}

export const storedImports = async (): Promise<Imports> => {
  const layers = await listLayers()
  return { digests: layers.map(({ digest }) => digest), read: () => Promise.all(layers.map(readLayer)) }
}

/** A layer that is ready to store, and the digest of the one that it takes the place of. */
export interface PackedLayer extends Omit<StoredPlaceLayer, 'importedAt'> { layer: Layer, bytes: Buffer, replaces?: string }

export const packLayer = (source: PlaceSource, layer: Layer, replaces?: string): PackedLayer => {
  const bytes = serialize(layer)
  return { _id: source, digest: digestOf(bytes), postcodes: layer.postcodes.keys.length, places: layer.places.length, layer, bytes, replaces }
}

const deleteLayer = async (source: PlaceSource): Promise<StoredPlaceLayer | null> => {
  await PlaceChunk.deleteMany({ source })
  return PlaceLayer.findByIdAndDelete(source).lean()
}

/** Stores all of some layers or none. */
export const saveLayers = (layers: PackedLayer[]): Promise<void> => inTransaction(async () => {
  for (const { _id, digest, postcodes, places, bytes, replaces } of layers) {
    if ((await deleteLayer(_id))?.digest !== replaces) {
      throw new LayersChanged()
    }
    for (let order = 0; order * CHUNK_BYTES < bytes.length; order++) {
      await PlaceChunk.create({ source: _id, order, bytes: bytes.subarray(order * CHUNK_BYTES, (order + 1) * CHUNK_BYTES) })
    }
    await PlaceLayer.create({ _id, digest, postcodes, places })
  }
})

/** @returns whether there was one. */
export const removeLayer = async (source: PlaceSource): Promise<boolean> => await inTransaction(() => deleteLayer(source)) !== null

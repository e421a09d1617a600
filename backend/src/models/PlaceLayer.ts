import { model, Schema } from 'mongoose'
import { PLAIN, timeNow } from './fields'

/** The official sources, in the order in which each overrides the last. */
export const PLACE_SOURCES = ['onspd', 'code-point', 'open-names'] as const
export type PlaceSource = typeof PLACE_SOURCES[number]

/** What has been imported from one source. */
export interface StoredPlaceLayer { _id: PlaceSource, digest: string, postcodes: number, places: number, importedAt: Date }

export const PlaceLayer = model('PlaceLayer', new Schema<StoredPlaceLayer>({
  _id: { type: String, enum: PLACE_SOURCES },
  digest: { type: String, required: true },
  postcodes: { type: Number, required: true },
  places: { type: Number, required: true },
  importedAt: timeNow,
}, PLAIN), 'placeLayers')

/** A piece of a layer's bytes. There are a few dozen at most. */
export interface StoredPlaceChunk { source: PlaceSource, order: number, bytes: Buffer }

const chunkSchema = new Schema<StoredPlaceChunk>({
  source: { type: String, required: true },
  order: { type: Number, required: true },
  bytes: { type: Buffer, required: true },
}, PLAIN).index({ source: 1, order: 1 }, { unique: true })

export const PlaceChunk = model('PlaceChunk', chunkSchema, 'placeChunks')

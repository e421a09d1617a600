import mongoose, { mongo } from 'mongoose'

export const isDuplicateKey = (error: unknown): boolean => error instanceof mongo.MongoServerError && error.code === 11000

/** Server codes for a member that is unreachable, stepping down or shutting down. */
const AWAY_CODES = new Set([6, 7, 64, 89, 91, 133, 189, 262, 9001, 10107, 11600, 11602, 13435, 13436])

/** True where the same call may well work in a moment. */
export const isDatabaseAway = (error: unknown): boolean =>
  error instanceof mongo.MongoNetworkError
  || error instanceof mongo.MongoServerSelectionError
  || error instanceof mongo.MongoNotConnectedError
  || error instanceof mongo.MongoTopologyClosedError
  || error instanceof mongoose.Error.MongooseServerSelectionError
  || (error instanceof mongo.MongoServerError && AWAY_CODES.has(Number(error.code)))

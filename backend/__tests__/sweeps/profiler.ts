import { SWEEP_APP } from './snapshot'

const PROFILE_BYTES = 256 * 1024 * 1024

/** Has MongoDB record every query, and sorts them afterwards by the request that was running. */
export const startProfiler = async (db) => {
  await db.createCollection('system.profile', { capped: true, size: PROFILE_BYTES })
  await db.command({ profile: 2, slowms: 60_000 })
  return {
    /** Says which request the next queries belong to, if any. */
    mark: (visit) => db.collection('marks').findOne({}, { comment: { visit: visit ?? -1 } }),
    stop: async () => {
      await db.command({ profile: 0 })
      const queries = []
      let visit = -1
      const own = { $or: [{ appName: { $ne: SWEEP_APP } }, { ns: /\.marks$/ }] }
      for await (const entry of db.collection('system.profile').find(own, { projection: { locks: 0, flowControl: 0, storage: 0 } })) {
        if (entry.appName === SWEEP_APP) {
          visit = entry.command.comment.visit
        } else if (visit >= 0 && entry.planSummary && entry.op !== 'getmore') {
          queries.push({ visit, collection: entry.ns.split('.').slice(1).join('.'), ...entry })
        }
      }
      return queries
    },
  }
}

/** Walking a whole index to filter its records is a scan too, though the plan does not call it one. */
const walksWholeIndex = (stage, filtered = false) => {
  const isFiltered = filtered || stage?.filter !== undefined
  const [firstBounds] = Object.values(stage?.indexBounds ?? {})
  const isWhole = /^\[(MinKey, MaxKey|MaxKey, MinKey)\]$/.test(String(firstBounds)) && !stage.isPartial && !stage.isSparse
  return (isWhole && isFiltered) || [stage?.inputStage ?? [], stage?.inputStages ?? []].flat().some((input) => walksWholeIndex(input, isFiltered))
}

export const isScan = (query) => query.planSummary.includes('COLLSCAN') || walksWholeIndex(query.execStats)

/** A query with its values taken out, so that the same one for different rows reads the same. */
export const shapeOf = ({ collection, op, command }) =>
  `${op} ${collection} ${JSON.stringify(command.filter ?? command.q ?? command.query ?? command.pipeline, (_key, value) => typeof value === 'object' ? value : '?')}`

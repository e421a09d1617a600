import { SWEEP_APP } from './snapshot'
import { MANY } from './world'

const PROFILE_BYTES = 256 * 1024 * 1024

/** Has MongoDB record every query, and sorts them afterwards by the request that was running. */
export const startProfiler = async (db) => {
  // The record is kept between uses: a query still in flight would bring a dropped one back, at MongoDB's small default size.
  await db.createCollection('system.profile', { capped: true, size: PROFILE_BYTES })
  const { localTime: since } = await db.command({ hello: 1 })
  await db.command({ profile: 2, slowms: 60_000 })
  return {
    /** Says which request the next queries belong to, if any. */
    mark: (visit) => db.collection('marks').findOne({}, { comment: { visit: visit ?? -1 } }),
    stop: async () => {
      await db.command({ profile: 0 })
      const queries = []
      let visit = -1
      const own = { ts: { $gte: since }, $or: [{ appName: { $ne: SWEEP_APP } }, { ns: /\.marks$/ }] }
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

const isScan = (query) => query.planSummary.includes('COLLSCAN') || walksWholeIndex(query.execStats)

/** A query with its values taken out, so that the same one for different rows reads the same. */
const shapeOf = ({ collection, op, command }) =>
  `${op} ${collection} ${JSON.stringify(command.filter ?? command.q ?? command.query ?? command.pipeline, (_key, value) => typeof value === 'object' ? value : '?')}`

const describeAll = (queries, visits) => [...new Set(queries.map((query) => `${visits[query.visit].key}: ${shapeOf(query)}`))]

export const scansIn = (queries, visits) => describeAll(queries.filter(isScan), visits)

/** Queries that one request made as many times as a list has rows. */
export const repeatsIn = (queries, visits) => {
  const counts = new Map()
  // Limits are counted one by one, and mail and erasing carry on beside the request that set them off.
  const own = queries.filter(({ visit, collection }) => !['rateCounters', 'mail'].includes(collection) && visits[visit].key !== 'DELETE /account')
  return describeAll(own.filter((query) => {
    const key = `${query.visit} ${shapeOf(query)}`
    return counts.set(key, (counts.get(key) ?? 0) + 1).get(key) >= MANY
  }), visits)
}

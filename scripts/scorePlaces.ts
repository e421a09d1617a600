// Scores the bundled gazetteer against tables of cases: `npx tsx scripts/scorePlaces.ts TABLE.tsv…`.
// A table of searches has the columns kind, query, lat, lng and tolerance_km, with no position where nothing should be found.
// A table of extents has kind, query, south, west, north and east.
import { compileGazetteer } from '@/services/places/compile/compileGazetteer'
import { suggest } from '@/services/places/lookup/suggest'
import { findMailwoman } from '@/services/places/sources/mailwomanPackage'
import { median, readCases, scoreExtents, scoreSearches } from '../backend/__tests__/places/scoring'
import { groupBy } from '@/services/places/lists'

const gazetteer = compileGazetteer(findMailwoman(), [])
const find = (query: string): ReturnType<typeof suggest> => suggest(gazetteer, query)

for (const file of process.argv.slice(2)) {
  const cases = readCases(file)
  console.log(`\n${file}`)
  if ('south' in cases[0]) {
    const scored = scoreExtents(cases, find)
    for (const [kinds, rows] of groupBy(scored, ({ kind }) => kind === 'city' || kind === 'town' ? 'cities and towns' : kind)) {
      console.log(`  ${kinds}: median intersection over union ${median(rows.map(({ overlap }) => overlap)).toFixed(3)} of ${rows.length}`)
    }
  } else {
    const scored = scoreSearches(cases, find, gazetteer.places)
    const misses = scored.filter(({ right }) => !right)
    const right = scored.length - misses.length
    console.log(`  first suggestion right: ${right} of ${scored.length} (${(100 * right / scored.length).toFixed(1)}%)`)
    for (const [cause, rows] of groupBy(misses, ({ lacking }) => lacking ? 'not in the data' : 'wrong')) {
      console.log(`  ${cause}: ${rows.length}`)
      rows.forEach(({ query, first }) => console.log(`    ${query} → ${first?.label ?? 'nothing'}`))
    }
  }
}

import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { ensureChromium } from './chromium'
import { JEST_WITH_MODULES, ROOT, startNode, succeeds, TOOLS } from './shell'
import { buildStale, exportApp } from './targets'

interface Tally { passed: number, failed: number }

const scratch = await mkdtemp(path.join(tmpdir(), 'latchkey-test-'))
const reportFile = path.join(scratch, 'report.json')

/** A runner that fails without naming a test, or writes no report, still counts as one failure. */
const tally = async <Report>(ok: boolean, count: (report: Report) => Tally): Promise<Tally> => {
  const { passed, failed } = await readFile(reportFile, 'utf8').then((json) => count(JSON.parse(json)), () => ({ passed: 0, failed: 1 }))
  await rm(reportFile, { force: true })
  return { passed, failed: ok ? failed : Math.max(failed, 1) }
}

const jest = async (command: string[], cwd: string, filters: string[]): Promise<Tally> => tally(
  await succeeds(startNode([...command, '--json', '--outputFile', reportFile, ...filters], { cwd })),
  (report: { numPassedTests: number, numFailedTests: number }) => ({ passed: report.numPassedTests, failed: report.numFailedTests }),
)

const SUITES: Record<string, (filters: string[]) => Promise<Tally>> = {
  server: async (filters) => {
    await buildStale(filters.length > 0 ? ['backend'] : [])
    return jest(JEST_WITH_MODULES, ROOT, filters)
  },
  app: (filters) => jest([TOOLS.jest], path.join(ROOT, 'mobile'), filters),
  native: () => exportApp(['android', 'ios'], path.join(scratch, 'native')).then(() => ({ passed: 1, failed: 0 }), (error: Error) => {
    console.error(error.message)
    return { passed: 0, failed: 1 }
  }),
  browser: async (filters) => {
    await Promise.all([ensureChromium(), buildStale()])
    return tally(
      await succeeds(startNode([TOOLS.playwright, 'test', '--config', 'e2e', '--reporter', 'list,json', ...filters], { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile } })),
      ({ stats }: { stats: { expected: number, unexpected: number } }) => ({ passed: stats.expected, failed: stats.unexpected }),
    )
  },
}

// `npm test -- SUITE FILTER…` runs part of one suite.
const [only, ...filters] = process.argv.slice(2)
if (only && !SUITES[only]) {
  throw new Error(`There is no suite called ${only}. Choose one of: ${Object.keys(SUITES).join(', ')}.`)
}
const total: Tally = { passed: 0, failed: 0 }
for (const [name, run] of Object.entries(SUITES).filter(([name]) => !only || name === only)) {
  console.log(`\n== ${name}`)
  const { passed, failed } = await run(filters)
  total.passed += passed
  total.failed += failed
}
await rm(scratch, { recursive: true })
console.log(`\n${total.passed} passed, ${total.failed} failed`)
process.exitCode = total.failed === 0 ? 0 : 1

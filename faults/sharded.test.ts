import { ROOT, JEST_WITH_MODULES, startNode, succeeds } from '../scripts/shell'
import { startShardedCluster } from './support/clusters'
import { useWorkshop } from './support/programs'

const workshop = useWorkshop()

test('the API tests pass through mongos, with the large collections spread over two shards', async () => {
  const env = { TEST_DB_URI: await startShardedCluster(workshop), TEST_SHARDED: 'true' }
  expect(await succeeds(startNode([...JEST_WITH_MODULES, '--selectProjects', 'backend', '--testTimeout', '240000'], { cwd: ROOT, env }))).toBe(true)
}, 3_600_000)

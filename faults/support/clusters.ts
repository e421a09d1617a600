import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import getPort from 'get-port'
import { findMongod } from '@/setup/database/mongodBinary'
import { asAdmin } from '@/setup/database/mongodProcess'
import { eventually } from '../../backend/__tests__/support/waiting'

const command = (host, body) => asAdmin(`mongodb://${host}/?directConnection=true`, (admin) => admin.command(body))
const patiently = (check) => eventually(check, 120_000)

const startMember = async (workshop, name, flags) => {
  const port = await getPort()
  const dbPath = path.join(workshop.folder, `${name}-${port}`)
  await mkdir(dbPath)
  const words = ['--dbpath', dbPath, '--port', String(port), '--replSet', name, '--wiredTigerCacheSizeGB', '0.5', '--nounixsocket', ...flags]
  const member = { host: `127.0.0.1:${port}`, kill: undefined, start: undefined }
  member.start = async () => {
    member.kill = workshop.start(await findMongod(), words).kill
    await patiently(() => command(member.host, { ping: 1 }))
  }
  await member.start()
  return member
}

/** A real replica set on loopback. Each member can be killed and started again. */
export const startReplicaSet = async (workshop, name, size, flags = []) => {
  const members = await Promise.all(Array.from({ length: size }, () => startMember(workshop, name, flags)))
  await command(members[0].host, { replSetInitiate: { _id: name, members: members.map(({ host }, _id) => ({ _id, host })) } })
  const primary = () => patiently(async () => {
    const answers = await Promise.all(members.map(({ host }) => command(host, { hello: 1 }).catch(() => ({}))))
    const member = members[answers.findIndex((answer) => answer.isWritablePrimary)]
    expect(member).toBeDefined()
    return member
  })
  await primary()
  const hosts = members.map(({ host }) => host).join(',')
  return { members, primary, seed: `${name}/${hosts}`, uri: `mongodb://${hosts}/latchkey?replicaSet=${name}` }
}

/** Two shards behind a mongos, set as docs/running.md says. */
export const startShardedCluster = async (workshop) => {
  const prompt = ['--setParameter', 'periodicNoopIntervalSecs=1']
  const [config, ...shards] = await Promise.all([
    startReplicaSet(workshop, 'config', 1, ['--configsvr', ...prompt]),
    ...['one', 'two'].map((name) => startReplicaSet(workshop, name, 1, ['--shardsvr', ...prompt])),
  ])
  const host = `127.0.0.1:${await getPort()}`
  workshop.start((await findMongod()).replace(/mongod$/, 'mongos'), ['--configdb', config.seed, '--port', host.split(':')[1], '--nounixsocket'])
  await patiently(() => command(host, { ping: 1 }))
  for (const shard of shards) {
    await command(host, { addShard: shard.seed })
  }
  return `mongodb://${host}/`
}

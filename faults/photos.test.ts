import { readFileSync } from 'node:fs'
import sharp from 'sharp'
import { spawnServer } from '../backend/__tests__/support/processes'
import { picture, sendPhoto } from '../backend/__tests__/support/publishing'
import { freshInstall } from '../backend/__tests__/support/server'
import { eventually } from '../backend/__tests__/support/waiting'
import { familyOf, watchMemory } from '../bench/support/familyMemory'
import { asHeic, CAN_MAKE_HEIC, photograph } from '../bench/support/photographs'

const [WIDTH, HEIGHT] = [9248, 6912]

let install, server, landlord, memory
beforeEach(async () => {
  install = await freshInstall()
  server = await spawnServer(install.env)
  landlord = await server.signIn()
})
afterEach(async () => {
  memory?.stop()
  await server.stop()
  await install.remove()
})

/** Past the cap, kills the process that the kernel would under a container's limit: the one it has been told to, or else the largest. */
const capMemory = (megabytes) => watchMemory(server.child.pid, (total, family) => {
  const rank = (member) => member.megabytes + megabytes * Number(readFileSync(`/proc/${member.pid}/oom_score_adj`, 'utf8')) / 1000
  if (total > megabytes) {
    process.kill(family.toSorted((a, b) => rank(b) - rank(a))[0].pid, 'SIGKILL')
  }
})

const statusesOf = async (uploads) => (await Promise.all(uploads.map((bytes) => sendPhoto(landlord, bytes)))).map(({ status }) => status)
const twentyOf = (kinds) => Array.from({ length: 20 }, (_, index) => kinds[index % kinds.length])
const avif = () => picture(WIDTH, HEIGHT).avif({ effort: 0 }).toBuffer()

const expectMemoryBack = async () => {
  await eventually(() => {
    expect(familyOf(server.child.pid)).toEqual([{ pid: server.child.pid, megabytes: expect.any(Number) }])
    expect(familyOf(server.child.pid)[0].megabytes).toBeLessThan(memory.first + 150)
  }, 60_000)
  await server.guest.get('/listings?q=Leeds').expect(200)
}

test('under a 1,024 MB cap, twenty 64-megapixel JPEG, PNG, WebP and HEIC photos at once are taken and a cut-off one is refused', async () => {
  const plain = await (await photograph(WIDTH, HEIGHT)).jpeg({ quality: 85 }).toBuffer()
  // The progressive kinds have to be held whole to be decoded.
  const kinds = await Promise.all([
    plain,
    sharp(plain).jpeg({ progressive: true }).toBuffer(),
    picture(WIDTH, HEIGHT).png({ progressive: true }).toBuffer(),
    sharp(plain).webp({ effort: 0, quality: 30 }).toBuffer(),
    ...CAN_MAKE_HEIC ? [asHeic(await picture(WIDTH, HEIGHT).jpeg().toBuffer())] : [],
  ])
  memory = capMemory(1_024)
  expect(await statusesOf([plain.subarray(0, plain.length / 2), ...twentyOf(kinds)])).toEqual([400, ...Array(20).fill(200)])
  await expectMemoryBack()
})

test('under a 2,048 MB cap, twenty 64-megapixel AVIF photos at once are taken', async () => {
  const uploads = twentyOf([await avif()])
  memory = capMemory(2_048)
  expect(await statusesOf(uploads)).toEqual(Array(20).fill(200))
  await expectMemoryBack()
})

test('a decoder that runs out of memory costs only its own photo, whose sender is told why', async () => {
  const [costly, small] = [await avif(), await picture().jpeg().toBuffer()]
  memory = capMemory(1_024)
  const replies = await Promise.all([costly, small, costly, small].map((bytes) => sendPhoto(landlord, bytes)))
  expect(replies.map(({ status }) => status)).toEqual([413, 200, 413, 200])
  expect(replies[0].body.message).toMatch(/memory/)
  await expectMemoryBack()
})

test('with no cap, a photo that is far larger than its header says is refused before it is decoded', async () => {
  const understated = await avif()
  const size = understated.indexOf('ispe') + 8
  understated.writeUInt32BE(4_000, size)
  understated.writeUInt32BE(3_000, size + 4)
  memory = watchMemory(server.child.pid)
  expect(await statusesOf([understated, understated])).toEqual([400, 400])
  expect(memory.peak() - memory.first).toBeLessThan(500)
  await expectMemoryBack()
})

test('a server that is killed leaves no decoder behind', async () => {
  const upload = sendPhoto(landlord, await avif()).catch(() => undefined)
  let decoder
  await eventually(() => expect(decoder = familyOf(server.child.pid).slice(1).find(({ megabytes }) => megabytes > 200)).toBeDefined(), 60_000)
  await server.stop('SIGKILL')
  await upload
  await eventually(() => expect(familyOf(decoder.pid)).toEqual([]))
})

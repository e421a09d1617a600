import { readdirSync, readFileSync } from 'node:fs'
import sharp from 'sharp'
import { spawnServer } from '../backend/__tests__/support/processes'
import { sendPhoto } from '../backend/__tests__/support/publishing'
import { freshInstall } from '../backend/__tests__/support/server'
import { megabytesOf } from '../bench/support/measure'

const CAP_MEGABYTES = 1_024

const familyOf = (pid) => [pid, ...readdirSync(`/proc/${pid}/task`)
  .flatMap((task) => readFileSync(`/proc/${pid}/task/${task}/children`, 'utf8').split(' ').filter(Boolean)).flatMap(familyOf)]

/** Kills a server whose processes together pass the cap, as a container's limit would. */
const capMemory = ({ child }) => setInterval(() => {
  try {
    if (familyOf(child.pid).reduce((sum, pid) => sum + megabytesOf(pid), 0) > CAP_MEGABYTES) {
      child.kill('SIGKILL')
    }
  } catch {
    // A thread ended while it was being read.
  }
}, 10)

const cameraPhoto = async () => sharp(await sharp({ create: { width: 2312, height: 1728, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 20 } } }).png().toBuffer()).resize(9248, 6912)

test(`under a ${CAP_MEGABYTES} MB cap, twenty 64-megapixel photos at once are taken and a cut-off one is refused`, async () => {
  const photo = await cameraPhoto()
  // A progressive JPEG has to be held whole to be decoded, so it is the costliest kind.
  const [plain, progressive] = await Promise.all([false, true].map((progressive) => photo.clone().jpeg({ quality: 85, progressive }).toBuffer()))
  const install = await freshInstall()
  const server = await spawnServer(install.env)
  const cap = capMemory(server)
  try {
    const landlord = await server.signIn()
    const uploads = [plain.subarray(0, plain.length / 2), ...Array.from({ length: 20 }, (_, index) => index % 4 === 0 ? progressive : plain)]
    const replies = await Promise.all(uploads.map((bytes) => sendPhoto(landlord, bytes)))
    expect(replies.map((reply) => reply.status)).toEqual([400, ...Array(20).fill(200)])
    await server.guest.get('/listings?q=Leeds').expect(200)
  } finally {
    clearInterval(cap)
    await server.stop()
    await install.remove()
  }
})

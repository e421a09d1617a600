import { existsSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { Conversation } from '@/models/Conversation'
import { Listing } from '@/models/Listing'
import { Message } from '@/models/Message'
import { PhotoChunk } from '@/models/PhotoChunk'
import { Report } from '@/models/Report'
import { ShortlistItem } from '@/models/ShortlistItem'
import { User } from '@/models/User'
import { settings } from '@/config/settings'
import { ensureDemoData } from '@/setup/demo'
import { seedListings } from '@/setup/demo/seedListings'
import { runCli } from '../support/processes'
import { publishHome } from '../support/publishing'
import { useServer } from '../support/server'

const server = useServer()

test.each(['0', '-5', '2.5', 'lots', '1,00'])('seed refuses %s homes', async (count) => {
  expect(await runCli(['seed', '--listings', count], server.env)).toEqual({ code: 1, output: expect.stringContaining('It must be a whole number') })
})

test('seed adds just as many homes as asked, each time, and says when they would not be served', async () => {
  const { code, output } = await runCli(['seed', '--listings', '2,030'], server.env)
  expect(output).toContain('Made 2,030 demo homes.\nThey will not be served until LATCHKEY_DEMO is true.')
  expect(code).toBe(0)
  await seedListings(1)
  expect(await Listing.countDocuments({ demo: true, status: 'live' })).toBe(2_031)
  expect(await Listing.distinct('ownerId')).toHaveLength(await User.countDocuments({ demo: true }))
})

test('demo remove takes all that hangs on demo data and nothing else, and no later start brings it back', async () => {
  settings.DEMO = true
  const [demoLandlord, landlord, renter] = [await server.signIn({ email: 'landlord1@demo.example' }), await server.signIn(), await server.signIn({ displayName: 'Test Renter' })]
  await landlord.patch('/me', { displayName: 'Test Landlord' }).expect(200)
  const real = await publishHome(landlord)
  const realChunks = await PhotoChunk.countDocuments()
  const demo = await publishHome(demoLandlord)
  for (const [caller, { id }] of [[renter, real], [renter, demo], [demoLandlord, real]]) {
    await caller.put(`/shortlist/${id}`).expect(204)
    await caller.post('/conversations', { listingId: id, body: 'Is it still free?', clientId: `about-${id}`, answers: [] }).expect(200)
    await caller.post('/reports', { targetType: 'listing', targetId: id, reason: 'other', details: '' }).expect(200)
  }
  const pictures = path.join(server.dataDir, 'latchkey', 'demo-pictures')
  await mkdir(pictures, { recursive: true })

  const { code, output } = await runCli(['demo', 'remove'], { ...server.env, XDG_CACHE_HOME: server.dataDir })

  expect(output).toMatch(/Removed 2,032 demo homes and 83 demo accounts/)
  expect(code).toBe(0)
  expect(await Promise.all([Listing, ShortlistItem, Conversation, Message, Report, User, PhotoChunk].map((model) => model.countDocuments()))).toEqual([1, 1, 1, 1, 1, 2, realChunks])
  expect((await renter.get('/conversations').expect(200)).body.items.map(({ listing }) => listing.id)).toEqual([real.id])
  expect(existsSync(pictures)).toBe(false)
  await demoLandlord.get('/me').expect(401)

  await Promise.all([Listing.deleteMany(), User.deleteMany()])
  expect(await ensureDemoData()).toEqual([])
  expect(await Listing.countDocuments()).toBe(0)
})

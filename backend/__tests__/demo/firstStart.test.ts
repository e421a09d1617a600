import { jest } from '@jest/globals'
import { Listing } from '@/models/Listing'
import { Setting } from '@/models/Setting'
import { User } from '@/models/User'
import { ensureDemoData } from '@/setup/demo'
import { useServer } from '../support/server'

const server = useServer()

const counts = async () => ({ homes: await Listing.countDocuments(), accounts: await User.countDocuments() })

afterEach(() => Promise.all([Listing.deleteMany(), User.deleteMany(), Setting.deleteOne({ _id: 'demoData' })]))

test('a database that has users is never filled', async () => {
  await server.signIn()
  expect(await ensureDemoData()).toEqual([])
  expect(await counts()).toEqual({ homes: 0, accounts: 1 })
})

test('a fill that is cut short leaves nothing, and of two nodes that then start at once, one fills', async () => {
  jest.spyOn(Listing, 'insertMany').mockRejectedValueOnce(new Error('Cut short'))
  await expect(ensureDemoData()).rejects.toThrow('Cut short')
  expect(await counts()).toEqual({ homes: 0, accounts: 0 })

  const [notes] = await Promise.all([ensureDemoData(), ensureDemoData()])
  expect(await counts()).toEqual({ homes: 2_000, accounts: 80 })
  expect(notes.join(' ')).toContain('landlord1@demo.example')
})

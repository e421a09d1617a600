import { addModerator } from '@/services/moderation/moderators'
import { enquire } from '../closing/lives'
import { homeFields, publishHome } from '../support/publishing'
import { useServer } from '../support/server'

const server = useServer()

const ELSEWHERE = { addressFull: '9 Birch Lane, Leeds' }
const GREENACRES = { addressFull: 'Greenacres, Otley Road, Leeds' }

const nameOn = async ({ id }, caller = server.guest) => (await caller.get(`/listings/${id}`).expect(200)).body.owner.displayName

test.each([
  ['Alder Road Lettings', '47 Alder Road, Leeds', '[hidden] Lettings'],
  ['alder rd homes', '47 Alder Road, Leeds', '[hidden] homes'],
  ['Mill Lane Properties Ltd', '3 Mill Lane, Leeds', '[hidden] Properties Ltd'],
  ['Sarah Lane', '3 Mill Lane, Leeds', 'Sarah Lane'],
])('%s reads the same on every home, before and after one at %s is listed', async (displayName, addressFull, shown) => {
  const owner = await server.signIn({ displayName })
  const other = await publishHome(owner, ELSEWHERE)
  const before = await nameOn(other)
  const namesake = await publishHome(owner, { addressFull })
  expect([before, await nameOn(other), await nameOn(namesake)]).toEqual([shown, shown, shown])
})

test('a name that only one home\'s address gives away is masked on them all, and for moderators, but not for a contact', async () => {
  const [owner, renter, moderator] = await Promise.all([server.signIn({ displayName: 'Greenacres Ltd' }), server.signIn(), server.signIn()])
  await addModerator(moderator.email)
  const homes = [await publishHome(owner, ELSEWHERE), await publishHome(owner, GREENACRES), await publishHome(owner)]
  expect(await Promise.all(homes.map((home) => nameOn(home)))).toEqual(Array(3).fill('[hidden] Ltd'))
  expect((await moderator.get(`/admin/accounts/${owner.id}`).expect(200)).body.displayName).toBe('[hidden] Ltd')
  await enquire(renter, homes[0])
  expect(await nameOn(homes[0], renter)).toBe('Greenacres Ltd')
})

test.each([
  ['their profile', (owner, displayName) => owner.patch('/me', { displayName }).expect(200)],
  ['an enquiry', async (owner, displayName) => enquire(owner, await publishHome(await server.signIn()), { displayName })],
])('a name changed through %s is judged afresh against all their homes', async (_how, rename) => {
  const owner = await server.signIn({ displayName: 'Lee' })
  const other = await publishHome(owner, ELSEWHERE)
  await publishHome(owner, GREENACRES)
  await rename(owner, 'Greenacres Ltd')
  expect(await nameOn(other)).toBe('[hidden] Ltd')
  await rename(owner, 'Lee Jones')
  expect(await nameOn(other)).toBe('Lee Jones')
})

test('a rename and a new listing at the same moment cannot miss each other', async () => {
  const owner = await server.signIn({ displayName: 'Lee' })
  const other = await publishHome(owner, ELSEWHERE)
  await Promise.all([publishHome(owner, { ...GREENACRES, photos: other.photos }), owner.patch('/me', { displayName: 'Greenacres Ltd' }).expect(200)])
  expect(await nameOn(other)).toBe('[hidden] Ltd')
})

test('a preview masks the name as saving would, and changes nothing', async () => {
  const owner = await server.signIn({ displayName: 'Greenacres Ltd' })
  const other = await publishHome(owner, ELSEWHERE)
  const { body } = await owner.post('/listings/preview', homeFields({ ...GREENACRES, photos: [] })).expect(200)
  expect([body.owner.displayName, await nameOn(other)]).toEqual(['[hidden] Ltd', 'Greenacres Ltd'])
})

import { randomUUID } from 'node:crypto'
import { withSharePreview } from '@/services/privacy/sharePreview'
import { publishHome } from '../support/publishing'
import { useServer } from '../support/server'

const server = useServer()
let owner

beforeAll(async () => {
  owner = await server.signIn({ displayName: 'Alder Road Lettings' })
})

const read = async (caller, path) => (await caller.get(path).expect(200)).body

describe('a home\'s page', () => {
  test('gives a stranger masked words, and a contact the original with the address', async () => {
    const { id } = await publishHome(owner, { title: 'Terrace at 47 Alder Rd, Headingley' })
    const renter = await server.signIn({ displayName: 'A renter' })
    const before = await read(renter, `/listings/${id}`)
    expect(before).toMatchObject({ view: 'public', title: 'Terrace at [hidden], Headingley', owner: { displayName: '[hidden] Lettings' } })
    expect(before).not.toHaveProperty('addressFull')
    expect(before).not.toHaveProperty('postcode')

    await renter.post('/conversations', { listingId: id, body: 'Hello', clientId: randomUUID() }).expect(200)
    expect(await read(renter, `/listings/${id}`)).toMatchObject({
      view: 'contact',
      title: 'Terrace at 47 Alder Rd, Headingley',
      owner: { displayName: 'Alder Road Lettings' },
      addressFull: '47 Alder Road, Leeds',
      postcode: 'LS6 2QT',
    })
    for (const party of [renter, owner]) {
      expect((await read(party, '/conversations')).items[0].listing.title).toBe('Terrace at 47 Alder Rd, Headingley')
    }
  })

  test('shows its owner just what a stranger gets, if they ask', async () => {
    const { id } = await publishHome(owner, { description: 'In LS6 2QT.' })
    expect(await read(owner, `/listings/${id}?as=stranger`)).toEqual(await read(server.guest, `/listings/${id}`))
  })

  test('does so for a draft too, which stays absent for everyone else', async () => {
    const { id } = await publishHome(owner, { status: 'draft' })
    expect(await read(owner, `/listings/${id}?as=stranger`)).toMatchObject({ view: 'public', status: 'draft' })
    await server.guest.get(`/listings/${id}?as=stranger`).expect(404)
  })

  test('keeps a question\'s options apart when masking makes them alike', async () => {
    const { id } = await publishHome(owner, { questions: [{ text: 'Meet where?', kind: 'choice', options: ['47 Alder Road', 'LS6 2QT', 'By phone'] }] })
    expect((await read(server.guest, `/listings/${id}`)).questions[0].options).toEqual(['[hidden] (1)', '[hidden] (2)', 'By phone'])
  })
})

describe('the share preview', () => {
  const PAGE = '<html><head><title>General</title><meta name="description" content="General"></head><body><div id="first-photo"></div></body></html>'

  test('has the title, rent, area and photo, and keeps the landlord\'s words as text', async () => {
    const { id, photos, approxArea } = await publishHome(owner, { title: '"><script>$& at 47 Alder Road' })
    const page = await withSharePreview(PAGE, `/homes/${id}`)
    expect(page).toContain('<meta property="og:title" content="&quot;&gt;&lt;script&gt;$&amp; at [hidden]">')
    expect(page).toContain(`<meta property="og:description" content="£1,300 a month in ${approxArea}.`)
    expect(page).toContain(`<meta property="og:image" content="${server.url}${photos[0].url}">`)
    expect(page).toContain(`<div id="first-photo"><img srcset="${photos[0].url}?size=card 800w`)
    expect(page).not.toContain('General')
  })

  test('says when a home has gone', async () => {
    const { id } = await publishHome(owner)
    await owner.patch(`/listings/${id}`, { status: 'let' }).expect(200)
    expect(await withSharePreview(PAGE, `/homes/${id}`)).toMatch(/og:description" content="No longer available/)
  })

  test('is left out for a draft, an unknown home and any other page', async () => {
    const { id } = await publishHome(owner, { status: 'draft' })
    for (const path of [`/homes/${id}`, `/homes/${'f'.repeat(24)}`, '/homes/nonsense', '/search']) {
      expect(await withSharePreview(PAGE, path)).toBe(PAGE)
    }
  })
})

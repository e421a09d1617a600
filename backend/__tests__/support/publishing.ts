import sharp from 'sharp'

/** A plain picture, as sharp's pipeline, to encode as any format. */
export const picture = (width = 40, height = 30, background = '#5b8fb9') => sharp({ create: { width, height, channels: 3, background } })

/** Posts bytes to `/photos`, and gives the supertest request. */
export const sendPhoto = (caller, bytes, name = 'room.jpeg') => caller.post('/photos').attach('photo', bytes, name)

/** Uploads a tiny photo, and gives its `{url, width, height}`. */
export const uploadPhoto = async (caller) => (await sendPhoto(caller, await picture().jpeg().toBuffer()).expect(200)).body

/** The body of `POST /listings` for a live home in Headingley, less its photo. The deposit is lawful in every nation. */
export const homeFields = (fields = {}) => ({
  title: 'Bright two-bed terrace',
  description: 'A quiet home near the park.',
  propertyType: 'house',
  bedrooms: 2,
  rentPcm: 130_000,
  deposit: fields.rentPcm ?? 130_000,
  availableFrom: '2027-03-01',
  furnished: 'unfurnished',
  petsAllowed: false,
  studentsSuitable: false,
  inclusions: [],
  features: [],
  addressFull: '47 Alder Road, Leeds',
  postcode: 'LS6 2QT',
  material: {},
  questions: [],
  status: 'live',
  ...fields,
})

/** Lists a home over HTTP, as a landlord would, and gives the listing as its owner sees it. */
export const publishHome = async (caller, fields = {}) => {
  const { status, body } = await caller.post('/listings', homeFields({ photos: fields.photos ?? [await uploadPhoto(caller)], ...fields }))
  if (status !== 200) {
    throw new Error(`The home was refused with ${status}: ${body.message}`)
  }
  return body
}

import { Listing } from '@/models/Listing'

/** A stored live home in Headingley, for tests that need exact fields or many homes. */
export const storedHome = (ownerId, fields = {}) => {
  const home = {
    ownerId,
    title: 'Bright two-bed terrace',
    description: 'A quiet home near the park.',
    inclusions: [],
    features: [],
    material: {},
    questions: [],
    propertyType: 'house',
    bedrooms: 2,
    rentPcm: 130_000,
    deposit: 130_000,
    availableFrom: '2027-03-01',
    furnished: 'unfurnished',
    petsAllowed: false,
    studentsSuitable: false,
    photos: [],
    approxArea: 'Headingley, Leeds',
    approxLat: 53.82,
    approxLng: -1.58,
    nation: 'england',
    addressFull: '47 Alder Road, Leeds',
    postcode: 'LS6 2QT',
    status: 'live',
    publishedAt: new Date(),
    ...fields,
  }
  const { title, description, inclusions, features, material, questions } = home
  return { masked: { title, description, inclusions, features, material, questions }, ...home }
}

/** Puts one straight into the database, and gives its id. */
export const insertHome = async (ownerId, fields = {}) => String((await Listing.create(storedHome(ownerId, fields)))._id)

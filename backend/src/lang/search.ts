import { defineWords } from '@latchkey/contract/lang/defineWords'

export const searchWords = defineWords({
  needsPlace: 'Name a town, area or postcode, or give a placeId or a point.',
  needsBoth: 'A point needs both lat and lng.',
})

import { defineWords } from '@latchkey/contract/lang/defineWords'

export const placeWords = defineWords({
  notAPostcode: 'We couldn\'t find that postcode. Check it, and enter it in full, like LS6 1AN.',
})

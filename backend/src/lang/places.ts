import { defineWords } from '@latchkey/contract/lang/defineWords'

export const placeWords = defineWords({
  notAPostcode: 'We couldn\'t find that postcode. Check it, and enter it in full, like LS6 1AN.',
  unknownPostcode: 'We don\'t know %{typed}, so this is its district, %{district}.',
  districtOnly: 'We know %{typed} only by its district, %{district}.',
  unknownName: 'We don\'t know %{typed}, so this is all of %{wider}.',
})

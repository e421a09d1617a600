import { defineWords } from '@latchkey/contract/lang/defineWords'

export const placeWords = defineWords({
  notAPostcode: 'We couldn\'t find that postcode. Check it, and enter it in full, like LS6 1AN.',
  unknownPostcode: 'We don\'t know %{typed}, so this is its district, %{district}.',
  districtOnly: 'We know %{typed} only by its district, %{district}.',
  unknownName: 'We don\'t know %{typed}, so this is all of %{wider}.',
  corrected: 'We don\'t know %{typed}, so this is the closest spelling: %{place}.',
  bundledWithPackage: 'Bundled: towns, councils and stations, and the @mailwoman package\'s postcodes and neighbourhoods.',
  bundledAlone: 'Bundled: towns, councils and stations. The @mailwoman package is not installed.',
  layer: '%{source}: %{holds}, imported %{day}.',
  places: { one: '1 place', other: '%{count} places' },
  postcodes: { one: '1 postcode', other: '%{count} postcodes' },
  rowsRead: 'Read %{rows} rows of %{title}, and used %{used}.',
})

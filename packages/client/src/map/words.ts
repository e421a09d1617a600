import { defineWords } from '@latchkey/contract/lang/defineWords'

export const mapWords = defineWords({
  resultsMap: 'Map of matching homes. Arrow keys move it, and plus and minus zoom.',
  areaMap: 'Map of the area around this home, in %{area}',
  pickerMap: 'Map for placing your home',
  pickerPin: 'Your home. Drag this pin, or move it with the arrow keys.',
  pin: { one: '1 home. Show it.', other: '%{count} homes. List them.' },
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  credit: '© OpenStreetMap contributors, OS, GeoNames',
  loading: 'Loading the map',
  failed: 'The map could not load. Check your connection.',
  hint: 'Choose a pin to list its homes. Pins show the area, not the address.',
  homesHere: { one: '1 home here', other: '%{count} homes here' },
  close: 'Close this list',
  gone: 'These homes have just been let or withdrawn.',
  noMapTitle: 'This build has no map',
  noMap: 'The map needs a Google Maps key on Android, and this copy of the app was built without one. The list has all the same homes.',
  noAreaMap: 'This copy of the app was built without a map.',
  showList: 'Show the list',
})

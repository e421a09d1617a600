// All that needs Leaflet, as one chunk that is fetched with the first map.
import 'leaflet/dist/leaflet.css'
import './map.css'

export { AreaView } from './AreaView'
export { PickerView } from './PickerView'
export { ResultsView } from './ResultsView'

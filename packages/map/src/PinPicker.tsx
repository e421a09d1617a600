import type { ReactElement } from 'react'
import type { PinPickerProps } from './leaflet/PickerView'
import { lazyMap, MapFrame } from './MapFrame'

const PickerView = lazyMap(async () => (await import('./leaflet/views')).PickerView)

/** Shows a landlord where their postcode falls, and lets them move the pin by dragging, tapping or the arrow keys. */
export const PinPicker = (props: PinPickerProps): ReactElement => <MapFrame height={340}><PickerView {...props} /></MapFrame>

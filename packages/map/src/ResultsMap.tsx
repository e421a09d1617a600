import type { ReactElement } from 'react'
import type { ResultsMapProps } from '@latchkey/client/map/props'
import { lazyMap, MapFrame, type MapLook } from './MapFrame'

const ResultsView = lazyMap(async () => (await import('./leaflet/views')).ResultsView)

/** Every match of a search, as counted pins. It fills its parent, which must have a height. */
export const ResultsMap = ({ dark, ...props }: ResultsMapProps & MapLook): ReactElement => <MapFrame dark={dark} height="100%"><ResultsView {...props} /></MapFrame>

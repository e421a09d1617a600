import type { ReactElement } from 'react'
import { AREA_MAP_HEIGHT, type AreaMapProps } from '@latchkey/client/map/props'
import { lazyMap, MapFrame } from './MapFrame'

const AreaView = lazyMap(async () => (await import('./leaflet/views')).AreaView)

/** The area that a home is in, as a soft circle: never a pin on a house. */
export const AreaMap = (props: AreaMapProps): ReactElement => <MapFrame height={props.height ?? AREA_MAP_HEIGHT}><AreaView {...props} /></MapFrame>

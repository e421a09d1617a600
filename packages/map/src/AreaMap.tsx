import type { ReactElement } from 'react'
import { AREA_MAP_HEIGHT, type AreaMapProps } from '@latchkey/client/map/props'
import { lazyMap, MapFrame, type MapLook } from './MapFrame'

const AreaView = lazyMap(async () => (await import('./leaflet/views')).AreaView)

/** The area that a home is in, as a soft circle: never a pin on a house. */
export const AreaMap = ({ dark, ...props }: AreaMapProps & MapLook): ReactElement => <MapFrame dark={dark} height={props.height ?? AREA_MAP_HEIGHT}><AreaView {...props} /></MapFrame>

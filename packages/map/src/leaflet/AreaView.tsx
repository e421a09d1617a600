import type { ReactElement } from 'react'
import { Browser } from 'leaflet'
import type { AreaMapProps } from '@latchkey/client/map/props'
import { mapWords } from '@latchkey/client/map/words'
import { MAP_ZOOM } from '@latchkey/contract/rules/mapProjection'
import { BaseMap } from './BaseMap'
import { PlaceNames } from './PlaceNames'
import { SoftCircle } from './SoftCircle'

// It sits in a page that scrolls, so neither the wheel nor one finger moves it.
export const AreaView = ({ centre, areaName }: AreaMapProps): ReactElement => (
  <BaseMap key={`${centre.lat},${centre.lng}`} label={mapWords('areaMap', { area: areaName })} center={centre} zoom={MAP_ZOOM.mostForRenters} scrollWheelZoom={false} dragging={!Browser.mobile}>
    <SoftCircle centre={centre} />
    <PlaceNames />
  </BaseMap>
)

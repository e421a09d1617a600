import type { ReactElement } from 'react'
import { View } from 'react-native'
import MapView, { Circle } from 'react-native-maps'
import { Text } from 'react-native-paper'
import { HOME_AREA_METRES } from '@latchkey/client/map/homeArea'
import { AREA_MAP_HEIGHT, type AreaMapProps } from '@latchkey/client/map/props'
import { mapWords } from '@latchkey/client/map/words'
import { boundsAround } from '@latchkey/contract/rules/geometry'
import { GUTTER, useColours } from '@/theme'
import { canDrawMap, coordinateOf, DISTRICT_MAP, regionOf } from './nativeMap'

const MILES_AROUND = 1

/** The area that a home is in, as a soft circle: never a pin on a house. It is a picture, so the page scrolls over it. */
export const AreaMap = ({ centre, areaName, height = AREA_MAP_HEIGHT }: AreaMapProps): ReactElement => {
  const { primary, surfaceVariant } = useColours()
  if (!canDrawMap()) {
    return <Text variant="bodyMedium" style={{ padding: GUTTER, backgroundColor: surfaceVariant }}>{mapWords('noAreaMap')}</Text>
  }
  return (
    <View accessible role="img" aria-label={mapWords('areaMap', { area: areaName })} style={{ height, pointerEvents: 'none' }}>
      <MapView {...DISTRICT_MAP} liteMode region={regionOf(boundsAround(centre, MILES_AROUND))} style={{ height }}>
        <Circle center={coordinateOf(centre)} radius={HOME_AREA_METRES} fillColor={`${primary}29`} strokeColor={`${primary}1a`} strokeWidth={10} />
      </MapView>
    </View>
  )
}

import { useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import MapView, { Circle, Marker, Polygon } from 'react-native-maps'
import { pinText } from '@latchkey/client/map/groupPins'
import type { ResultsMapProps } from '@latchkey/client/map/props'
import { isChosen, METRES_A_MILE, useVisiblePins } from '@latchkey/client/map/visiblePins'
import { mapWords } from '@latchkey/client/map/words'
import { TOUCH_TARGET, useColours } from '@/theme'
import { coordinateOf, DISTRICT_MAP, regionOf, viewOf } from './nativeMap'

export { canDrawMap } from './nativeMap'

const MIDDLE = { x: 0.5, y: 0.5 }

/** Every match of a search, as counted pins on the phone's own map. Ask `canDrawMap` first. */
export const ResultsMap = ({ area: { centre, bounds, miles }, pins, chosen, onChoose }: ResultsMapProps): ReactElement => {
  const colours = useColours()
  const [region, setRegion] = useState(() => regionOf(bounds))
  const groups = useVisiblePins(pins, viewOf(region, useWindowDimensions().width))
  const map = useRef<MapView>(null)
  // The list of a pin's homes takes most of the map's room.
  useEffect(() => chosen && map.current?.animateCamera({ center: coordinateOf(chosen) }), [chosen])
  const outline = { strokeColor: colours.primary, strokeWidth: 1.5, fillColor: `${colours.primary}0a` }
  const { south, west, north, east } = bounds
  const corners = [{ lat: south, lng: west }, { lat: north, lng: west }, { lat: north, lng: east }, { lat: south, lng: east }]
  return (
    <MapView {...DISTRICT_MAP} ref={map} moveOnMarkerPress={false} testID="results-map" initialRegion={regionOf(bounds)} onRegionChangeComplete={setRegion} style={styles.map}>
      {miles ? <Circle center={coordinateOf(centre)} radius={miles * METRES_A_MILE} {...outline} /> : <Polygon coordinates={corners.map(coordinateOf)} {...outline} />}
      {groups.map((group) => {
        const selected = isChosen(group, chosen)
        const label = mapWords('pin', { count: group.count })
        return (
          // Android draws a marker once, as a picture, so a new look needs a new marker.
          <Marker key={`${group.key} ${group.count} ${selected}`} coordinate={coordinateOf(group)} anchor={MIDDLE} accessibilityLabel={label} onPress={() => onChoose(group)}>
            <View accessible role="button" aria-label={label} aria-selected={selected} style={styles.target}>
              <View style={[styles.pin, { borderColor: colours.surface, backgroundColor: selected ? colours.warning : colours.primary }]}>
                <Text maxFontSizeMultiplier={1.3} style={[styles.count, { color: selected ? colours.onWarning : colours.onPrimary }]}>{pinText(group.count)}</Text>
              </View>
            </View>
          </Marker>
        )
      })}
    </MapView>
  )
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  target: { alignItems: 'center', justifyContent: 'center', minWidth: TOUCH_TARGET, height: TOUCH_TARGET },
  pin: { alignItems: 'center', justifyContent: 'center', minWidth: 32, height: 32, paddingHorizontal: 6, borderWidth: 2, borderRadius: 16 },
  count: { fontSize: 13, fontWeight: '600' },
})

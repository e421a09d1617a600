import { useState, type ReactElement } from 'react'
import type { Map as LeafletMap } from 'leaflet'
import { Circle, Rectangle, useMap, useMapEvents } from 'react-leaflet'
import { PIN_ROOM, pinText } from '@latchkey/client/map/groupPins'
import type { ResultsMapProps } from '@latchkey/client/map/props'
import { isChosen, METRES_A_MILE, useVisiblePins, type MapView } from '@latchkey/client/map/visiblePins'
import { mapWords } from '@latchkey/client/map/words'
import { BaseMap, toLeafletBounds } from './BaseMap'
import { ButtonMarker } from './ButtonMarker'

const OUTLINE = { className: 'map-search-area', interactive: false }

const viewOf = (map: LeafletMap): MapView => {
  const seen = map.getBounds().pad(0.03)
  return { zoom: map.getZoom(), bounds: { south: seen.getSouth(), west: seen.getWest(), north: seen.getNorth(), east: seen.getEast() } }
}

const Pins = ({ pins, chosen, onChoose }: ResultsMapProps): ReactElement[] => {
  const map = useMap()
  const [view, setView] = useState(() => viewOf(map))
  useMapEvents({
    moveend: () => setView(viewOf(map)),
    // The list of its homes takes some of the map's room.
    resize: () => chosen && map.panInside(chosen, { padding: [PIN_ROOM, PIN_ROOM], animate: false }),
  })
  return useVisiblePins(pins, view).map((group) => (
    <ButtonMarker key={group.key} at={group} className="map-pin" aria-label={mapWords('pin', { count: group.count })} aria-pressed={isChosen(group, chosen)} onClick={() => onChoose(group)}>
      <span>{pinText(group.count)}</span>
    </ButtonMarker>
  ))
}

export const ResultsView = (props: ResultsMapProps): ReactElement => {
  const { centre, bounds, miles } = props.area
  const fitted = toLeafletBounds(bounds)
  return (
    <BaseMap key={fitted.toBBoxString()} label={mapWords('resultsMap')} bounds={fitted.pad(-0.08)}>
      {miles ? <Circle center={centre} radius={miles * METRES_A_MILE} {...OUTLINE} /> : <Rectangle bounds={fitted} {...OUTLINE} />}
      <Pins {...props} />
    </BaseMap>
  )
}

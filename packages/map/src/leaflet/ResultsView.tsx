import type { ReactElement } from 'react'
import { Circle, Rectangle, useMapEvents, type MapContainerProps } from 'react-leaflet'
import { PIN_ROOM, pinText } from '@latchkey/client/map/groupPins'
import type { ResultsMapProps } from '@latchkey/client/map/props'
import { isChosen, METRES_A_MILE, useVisiblePins } from '@latchkey/client/map/visiblePins'
import { mapWords } from '@latchkey/client/map/words'
import { BaseMap, toLeafletBounds } from './BaseMap'
import { ButtonMarker } from './ButtonMarker'
import { PlaceNames } from './PlaceNames'
import { useMapView } from './useMapView'

const OUTLINE = { className: 'map-search-area', interactive: false }

/** Opens as close as it can with room for a pin on the very edge of the search. */
const WHOLE_AREA: MapContainerProps = { zoomSnap: 0.25, boundsOptions: { padding: [PIN_ROOM / 2, PIN_ROOM / 2] } }

const Pins = ({ pins, chosen, onChoose }: ResultsMapProps): ReactElement => {
  // The list of a pin's homes takes some of the map's room.
  const map = useMapEvents({ resize: () => chosen && map.panInside(chosen, { padding: [PIN_ROOM, PIN_ROOM], animate: false }) })
  const groups = useVisiblePins(pins, useMapView())
  return (
    <>
      <PlaceNames pins={groups} />
      {groups.map((group) => (
        <ButtonMarker key={group.key} at={group} className="map-pin" aria-label={mapWords('pin', { count: group.count })} aria-pressed={isChosen(group, chosen)} onClick={() => onChoose(group)}>
          <span>{pinText(group.count)}</span>
        </ButtonMarker>
      ))}
    </>
  )
}

export const ResultsView = (props: ResultsMapProps): ReactElement => {
  const { centre, bounds, miles } = props.area
  const fitted = toLeafletBounds(bounds)
  return (
    <BaseMap key={fitted.toBBoxString()} label={mapWords('resultsMap')} bounds={fitted} {...WHOLE_AREA}>
      {miles ? <Circle center={centre} radius={miles * METRES_A_MILE} {...OUTLINE} /> : <Rectangle bounds={fitted} {...OUTLINE} />}
      <Pins {...props} />
    </BaseMap>
  )
}

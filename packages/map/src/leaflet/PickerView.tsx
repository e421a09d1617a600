import { useEffect, type KeyboardEvent, type ReactElement } from 'react'
import { Browser, type PanInsideOptions } from 'leaflet'
import { useMapEvents } from 'react-leaflet'
import { keepWithin } from '@latchkey/client/map/homeArea'
import { mapWords } from '@latchkey/client/map/words'
import { CELLS_PER_DEGREE, roundPoint, type Point } from '@latchkey/contract/rules/geometry'
import { fromPixel, MAP_ZOOM, toPixel } from '@latchkey/contract/rules/mapProjection'
import { BaseMap } from './BaseMap'
import { ButtonMarker } from './ButtonMarker'
import { PlaceNames } from './PlaceNames'
import { SoftCircle } from './SoftCircle'
import { useMapView } from './useMapView'

export interface PinPickerProps {
  /** Where the postcode falls. The pin starts here. */
  origin: Point
  value?: Point
  onChange: (pin: Point) => void
  /** How far from `origin` the pin may go. */
  maxMiles: number
}

/** Each press moves the pin by one cell of the grid, the least that changes what is stored. */
const ARROWS: Record<string, Point> = { ArrowUp: { lat: 1, lng: 0 }, ArrowDown: { lat: -1, lng: 0 }, ArrowLeft: { lat: 0, lng: -1 }, ArrowRight: { lat: 0, lng: 1 } }

const IN_VIEW: PanInsideOptions = { padding: [70, 70] }

/** The pin stands on its point, so most of it is above that. */
const headOf = (pin: Point, zoom: number): Point => {
  const { x, y } = toPixel(pin, zoom)
  return fromPixel({ x, y: y - 18 }, zoom)
}

const MovablePin = ({ origin, value, onChange, maxMiles }: PinPickerProps): ReactElement => {
  const pin = value ?? origin
  const { lat, lng } = pin
  const { zoom } = useMapView()
  const move = (to: Point): void => onChange(keepWithin(origin, maxMiles, { lat: to.lat, lng: to.lng }))
  const map = useMapEvents({ click: ({ latlng }) => move(latlng), resize: () => map.panInside(pin, { ...IN_VIEW, animate: false }) })
  useEffect(() => {
    map.panInside({ lat, lng }, IN_VIEW)
  }, [map, lat, lng])
  const step = (event: KeyboardEvent): void => {
    const arrow = ARROWS[event.key]
    if (arrow) {
      event.preventDefault()
      move({ lat: lat + arrow.lat / CELLS_PER_DEGREE, lng: lng + arrow.lng / CELLS_PER_DEGREE })
    }
  }
  return (
    <>
      <SoftCircle centre={roundPoint(pin)} />
      <PlaceNames pins={[pin, headOf(pin, zoom)]} />
      <ButtonMarker at={pin} onMoved={move} onKeyDown={step} className="map-picker-pin" aria-label={mapWords('pickerPin')} />
    </>
  )
}

export const PickerView = (props: PinPickerProps): ReactElement => (
  <BaseMap key={`${props.origin.lat},${props.origin.lng}`} label={mapWords('pickerMap')} center={props.value ?? props.origin} zoom={MAP_ZOOM.mostForRenters} maxZoom={MAP_ZOOM.most} scrollWheelZoom={false} dragging={!Browser.mobile}>
    <MovablePin {...props} />
  </BaseMap>
)

import { useState, type ReactElement } from 'react'
import { Pane, useMapEvents } from 'react-leaflet'
import { fitNames } from '@latchkey/client/map/fitNames'
import { useMapNames } from '@latchkey/client/map/useMapNames'
import type { Point } from '@latchkey/contract/rules/geometry'
import { useMapView } from './useMapView'

const USUAL_TEXT_PIXELS = 16

const textScale = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_TEXT_PIXELS

/** Place names at the reader's text size, clear of the pins. They are part of the picture, so screen readers pass them by. */
export const PlaceNames = ({ pins = [] }: { pins?: Point[] }): ReactElement => {
  const view = useMapView()
  const names = useMapNames(view)
  const [zooming, setZooming] = useState(false)
  const origin = useMapEvents({ zoomstart: () => setZooming(true), moveend: () => setZooming(false) }).getPixelOrigin()
  return (
    <Pane name="names" className="map-names">
      {!zooming && fitNames(names, pins, view.zoom, textScale()).map(({ name, lettering, order, size, x, y }) => (
        <span key={order} aria-hidden data-name={name} data-lettering={lettering} style={{ left: Math.round(x - origin.x), top: Math.round(y - origin.y), fontSize: size }} />
      ))}
    </Pane>
  )
}

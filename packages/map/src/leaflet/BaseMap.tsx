import { useEffect, useState, type ReactElement } from 'react'
import { latLngBounds, type LatLngBounds } from 'leaflet'
import { AttributionControl, MapContainer, TileLayer, useMap, ZoomControl, type MapContainerProps } from 'react-leaflet'
import { mapWords } from '@latchkey/client/map/words'
import type { Bounds } from '@latchkey/contract/rules/geometry'
import { MAP_ZOOM, TILE_PIXELS } from '@latchkey/contract/rules/mapProjection'

export const toLeafletBounds = ({ south, west, north, east }: Bounds): LatLngBounds => latLngBounds([south, west], [north, east])

const AROUND_THE_UK = toLeafletBounds({ south: 48.5, west: -13, north: 62, east: 4.5 })

/** Names the map for screen readers, and keeps it fitted to a frame that changes size. */
const Upkeep = ({ label }: { label: string }): null => {
  const map = useMap()
  useEffect(() => {
    const container = map.getContainer()
    container.setAttribute('role', 'group')
    container.setAttribute('aria-label', label)
    // A screen that is under another has no size, and must come back as it was left.
    const observer = new ResizeObserver(() => container.clientWidth > 0 && map.invalidateSize())
    observer.observe(container)
    return () => observer.disconnect()
  }, [map, label])
  return null
}

/** Our own tiles, fetched again when the connection comes back. */
const Tiles = (): ReactElement => {
  const [failed, setFailed] = useState(false)
  const [attempt, setAttempt] = useState(0)
  useEffect(() => {
    const retry = (): void => setAttempt((count) => count + 1)
    window.addEventListener('online', retry)
    return () => window.removeEventListener('online', retry)
  }, [])
  return (
    <>
      <TileLayer
        key={attempt}
        url="/api/map/tiles/{z}/{x}/{y}"
        tileSize={TILE_PIXELS}
        zoomOffset={-1}
        attribution={mapWords('credit')}
        eventHandlers={{ loading: () => setFailed(false), tileerror: () => setFailed(true) }}
      />
      {failed && <p role="status" className="map-notice">{mapWords('failed')}</p>}
    </>
  )
}

/** The base map and its controls. Unless told otherwise, it stops zooming well before a street could be told. */
export const BaseMap = ({ label, children, ...options }: MapContainerProps & { label: string }): ReactElement => (
  <MapContainer className="map" minZoom={MAP_ZOOM.least} maxZoom={MAP_ZOOM.mostForRenters} maxBounds={AROUND_THE_UK} bounceAtZoomLimits={false} trackResize={false} zoomControl={false} attributionControl={false} {...options}>
    <Upkeep label={label} />
    <Tiles />
    <ZoomControl position="topright" zoomInTitle={mapWords('zoomIn')} zoomOutTitle={mapWords('zoomOut')} />
    <AttributionControl prefix={false} />
    {children}
  </MapContainer>
)

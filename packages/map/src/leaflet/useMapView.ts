import { useState } from 'react'
import type { Map as LeafletMap } from 'leaflet'
import { useMap, useMapEvent } from 'react-leaflet'
import type { MapView } from '@latchkey/client/map/visiblePins'

const viewOf = (map: LeafletMap): MapView => {
  const seen = map.getBounds().pad(0.03)
  return { zoom: map.getZoom(), bounds: { south: seen.getSouth(), west: seen.getWest(), north: seen.getNorth(), east: seen.getEast() } }
}

/** What the map showed when it last came to rest. */
export const useMapView = (): MapView => {
  const map = useMap()
  const [view, setView] = useState(() => viewOf(map))
  useMapEvent('moveend', () => setView(viewOf(map)))
  return view
}

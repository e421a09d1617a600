import { useQueries } from '@tanstack/react-query'
import { TILE_PIXELS, toPixel } from '@latchkey/contract/rules/mapProjection'
import type { MapName } from '@latchkey/contract/schemas/mapNames'
import { api } from '../api/api'
import type { MapView } from './visiblePins'

const tilesBetween = (fromPixel: number, untilPixel: number): string[] => {
  const first = Math.floor(fromPixel / TILE_PIXELS)
  return Array.from({ length: Math.floor(untilPixel / TILE_PIXELS) - first + 1 }, (_, index) => String(first + index))
}

/** The places to name on the tiles in a view. */
export const useMapNames = ({ zoom, bounds: { south, west, north, east } }: MapView): MapName[] => {
  const wholeZoom = Math.round(zoom)
  const [topLeft, bottomRight] = [toPixel({ lat: north, lng: west }, wholeZoom), toPixel({ lat: south, lng: east }, wholeZoom)]
  const tiles = tilesBetween(topLeft.x, bottomRight.x).flatMap((x) => tilesBetween(topLeft.y, bottomRight.y).map((y) => ({ z: String(wholeZoom - 1), x, y })))
  return useQueries({
    queries: tiles.map((params) => ({ queryKey: ['mapNames', params], queryFn: () => api('GET /map/names/:z/:x/:y', { params }), staleTime: Infinity })),
  }).flatMap(({ data }) => data?.items ?? [])
}

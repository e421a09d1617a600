import Constants from 'expo-constants'
import { Platform } from 'react-native'
import type { LatLng, MapViewProps, Region } from 'react-native-maps'
import type { MapView } from '@latchkey/client/map/visiblePins'
import type { Bounds, Point } from '@latchkey/contract/rules/geometry'
import { MAP_ZOOM, worldPixels } from '@latchkey/contract/rules/mapProjection'

/** Android's map crashes the app if it was built with no key. */
export const canDrawMap = (): boolean => Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true

/** Apple's map is limited by its camera's height. From this one, in metres, a phone sees about four kilometres across. */
const LOWEST_CAMERA = 14_000

/** A flat, north-up map that stops zooming well before a pin could suggest a street, and offers no directions. */
export const DISTRICT_MAP: MapViewProps = {
  ...Platform.select({
    ios: { cameraZoomRange: { minCenterCoordinateDistance: LOWEST_CAMERA } },
    default: { maxZoomLevel: MAP_ZOOM.mostForRenters + 0.5 },
  }),
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  showsPointsOfInterests: false,
}

export const coordinateOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng })

export const regionOf = ({ south, west, north, east }: Bounds): Region =>
  ({ latitude: (south + north) / 2, longitude: (west + east) / 2, latitudeDelta: north - south, longitudeDelta: east - west })

/** What a map `width` points wide shows of a region, and half as much again on each side, so that pins are there before a pan ends. */
export const viewOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, width: number): MapView => ({
  zoom: Math.log2(360 * width / longitudeDelta / worldPixels(0)),
  bounds: { south: latitude - latitudeDelta, west: longitude - longitudeDelta, north: latitude + latitudeDelta, east: longitude + longitudeDelta },
})

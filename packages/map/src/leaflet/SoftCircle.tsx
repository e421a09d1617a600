import type { ReactElement } from 'react'
import { Circle } from 'react-leaflet'
import { HOME_AREA_METRES } from '@latchkey/client/map/homeArea'
import type { Point } from '@latchkey/contract/rules/geometry'

/** All that renters are told of where a home is. It has no mark in the middle, since the home is seldom there. */
export const SoftCircle = ({ centre }: { centre: Point }): ReactElement =>
  <Circle center={centre} radius={HOME_AREA_METRES} className="map-home-area" interactive={false} />

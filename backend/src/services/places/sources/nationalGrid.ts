import proj4 from 'proj4'
import { withinBounds, type Point } from '@latchkey/contract/rules/geometry'
import { UK_BOUNDS } from '../ground'
import { BadCell, readNumber } from './officialFormat'

/** EPSG:27700, with the seven-parameter shift to WGS 84 that is good to a few metres. */
const BRITISH_NATIONAL_GRID = '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy '
  + '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m'

const toDegrees = proj4(BRITISH_NATIONAL_GRID, 'WGS84')

/** No land lies within a kilometre of the grid's axes, so "447,759" can only be grouped thousands. */
const GROUPED = /^\d{1,3}([,.\s])\d{3}(\1\d{3})*([,.]\d+)?$/

const readMetres = (text: string): number => {
  const separator = GROUPED.exec(text)?.[1]
  return readNumber(separator ? text.replaceAll(separator, '') : text, 'a grid coordinate')
}

export const readGridPoint = (easting: string, northing: string): Point => {
  const { x: lng, y: lat } = toDegrees.forward({ x: readMetres(easting), y: readMetres(northing) })
  if (!withinBounds({ lat, lng }, UK_BOUNDS)) {
    throw new BadCell(`${easting} ${northing}`, 'a position in the UK')
  }
  return { lat, lng }
}

import { widenBounds } from '@latchkey/contract/rules/geometry'
import { englishWords } from '@/lang/englishWords'
import type { Gazetteer, Layer, NamedPlace } from '../format'
import { tidyPoint } from '../ground'
import { buildNameIndex } from '../nameIndex'
import { mergeTables } from '../postcodeTable'
import { readExtracts } from '../sources/extracts'
import { readMailwoman } from '../sources/mailwoman'
import { keyOf } from '../spelling'
import { nameAreas } from './areaNames'
import { mapCouncils } from './councils'
import { labelPlaces } from './labels'
import { mergePlaces } from './mergePlaces'
import { compilePostcodeAreas } from './postcodeAreas'
import { addRegions } from './regions'
import { describePlaces } from './settlements'

/** Makes one gazetteer of the extracts, the package if it is installed, and the imported layers, of which later ones win. */
export const compileGazetteer = (mailwomanFolder: string | undefined, imported: Layer[]): Gazetteer => {
  const extracts = readExtracts()
  const councils = mapCouncils(extracts.councils)
  const layers = [extracts.layer, ...mailwomanFolder ? [readMailwoman(mailwomanFolder, councils.nationOf)] : [], extracts.localKnowledge, ...imported]

  const postcodes = mergeTables(layers.map((layer) => layer.postcodes))
  const areas = compilePostcodeAreas(postcodes, extracts.roughDistricts)
  const { places: drafts, regionsOf } = addRegions(describePlaces(mergePlaces(layers), postcodes, councils), councils.outlines, extracts.knowledge)

  const labels = labelPlaces(drafts, [...areas.postcodeAreas.values()].filter(({ kind }) => kind === 'district'))
  const ranked = [...labels.keys()].sort((a, b) => b.rank - a.rank)
  const areaNames = nameAreas(ranked)
  const positions = new Map(ranked.map((draft, position) => [draft, position]))
  const places = ranked.map((draft): NamedPlace => {
    const { id, name, kind, rank, town, council } = draft
    const holders = new Set([...town ? [town] : [], ...(council && regionsOf.get(council)) ?? []])
    const within = [...holders].flatMap((holder) => positions.get(holder) ?? [])
    return { id, label: labels.get(draft) ?? name, name, kind, ...tidyPoint(draft), bounds: widenBounds(draft.bounds), rank, within, area: areaNames.get(draft) }
  })
  return { places, names: buildNameIndex(ranked), postcodes, ...areas, abroad: new Set(extracts.abroad.map(keyOf)), ordinaryWords: englishWords(10, 20, 35) }
}

import { NATIONS, type PlaceKind } from '@latchkey/contract/choices'
import { nationLabel } from '@latchkey/contract/lang/labels'
import { fileUnder, groupBy } from '@/lists'
import { centreOf, enclose, milesOutside } from '../ground'
import { namedPlaceId } from '../placeIds'
import type { CommonKnowledge } from '../sources/extracts'
import { usualKeyOf } from '../spelling'
import type { Outline } from './councils'
import type { Draft } from './settlements'

export interface WithRegions {
  places: Draft[]
  /** The places that stand for a council and for everything that holds it. */
  regionsOf: Map<Outline, Draft[]>
}

interface Region { name: string, kind: PlaceKind, rank: number, councils: Outline[] }

const RANK = { borough: 5, county: 5.1, everyday: 4.7, nation: 4.6 }
const SMALL_TOWN_RANK = 3.7

const listRegions = (outlines: Outline[], everyday: CommonKnowledge['regions']): Region[] => {
  const regions = new Map<string, Region>()
  for (const [name, councils] of groupBy(outlines, (council) => council.name)) {
    regions.set(name, { name, councils, kind: 'borough', rank: RANK.borough })
  }
  for (const [name, councils] of groupBy(outlines, (council) => council.county)) {
    regions.set(name, { name, councils, kind: 'county', rank: RANK.county })
  }
  for (const [name, parts] of Object.entries(everyday)) {
    regions.set(name, { name, councils: [...new Set(parts.flatMap((part) => regions.get(part)?.councils ?? []))], kind: 'area', rank: RANK.everyday })
  }
  const nations = NATIONS.map((nation): Region => ({ name: nationLabel(nation), councils: outlines.filter((council) => council.nation === nation), kind: 'area', rank: RANK.nation }))
  return [...regions.values(), ...nations]
}

/** Adds councils, counties, everyday regions and nations. One that shares its town's name is that town, so that neither shows twice. */
export const addRegions = (drafts: Draft[], outlines: Outline[], knowledge: CommonKnowledge): WithRegions => {
  const places = new Set(drafts)
  const byCouncil = groupBy(drafts.filter(({ kind }) => kind !== 'borough'), ({ council }) => council)
  const byName = groupBy(drafts, ({ name }) => usualKeyOf(name))
  const regionsOf = new Map<Outline, Draft[]>()

  for (const { name, kind, rank, councils } of listRegions(outlines, knowledge.regions)) {
    const members = councils.flatMap((council) => byCouncil.get(council) ?? [])
    const outline = enclose(councils.map(({ bounds }) => bounds))
    const otherNames = knowledge.regionNames[name] ?? []
    const isLondon = councils.every(({ county }) => county === 'London')
    const namesakes = [name, ...otherNames].flatMap((each) => byName.get(usualKeyOf(each)) ?? []).filter((draft) => milesOutside(draft, outline) < 3)
    const town = namesakes.find((draft) => (draft.kind === 'city' || draft.kind === 'town' || (draft.kind === 'village' && draft.rank > SMALL_TOWN_RANK)) && (!isLondon || kind === 'county'))
    namesakes.filter((draft) => draft !== town).forEach((draft) => places.delete(draft))

    // The outlines cut off headlands, so the places that are known to be inside widen them.
    const bounds = isLondon ? outline : enclose([outline, ...members.map(({ lat, lng }) => ({ lat, lng }))])
    const heart = isLondon ? namesakes.find((draft) => draft.familiar) ?? namesakes.find((draft) => !draft.vague) : undefined
    const { lat, lng } = heart ?? centreOf(members, (member) => 10 ** Math.min(member.rank, 5))
    const id = namedPlaceId(name, centreOf(councils.flatMap(({ corners }) => corners)))
    const region = town ?? { id, name, kind, rank, lat, lng, bounds, otherNames: [], familiar: heart?.familiar, council: kind === 'borough' ? councils[0] : undefined }
    region.otherNames.push(...otherNames)
    if (isLondon) {
      region.bounds = bounds
    }
    places.add(region)
    councils.forEach((council) => fileUnder(regionsOf, council, region))
  }
  return { places: [...places], regionsOf }
}

import { filterChips, radiusLabel } from '@latchkey/contract/lang/describeSearch'
import { matchQueryOf, type Search } from '@latchkey/contract/rules/search'
import { createDeviceStore } from '../device/deviceStore'

const MOST_KEPT = 5

const useStore = createDeviceStore<{ searches: Search[] }>('searches', { searches: [] })

/** The same for two searches that differ only in their order. */
export const searchKey = (search: Search): string => JSON.stringify(matchQueryOf(search))

/** The last five, newest first. They stay on this device. */
export const useRecentSearches = (): Search[] => useStore((state) => state.searches)

/** A search that only refines `earlier` takes its place, so that trying filters does not push other places out. */
export const rememberSearch = (search: Search, earlier?: Search): void => {
  const replaced = [search, ...earlier?.placeLabel === search.placeLabel ? [earlier] : []].map(searchKey)
  useStore.setState(({ searches }) => ({ searches: [search, ...searches.filter((other) => !replaced.includes(searchKey(other)))].slice(0, MOST_KEPT) }))
}

export const forgetSearches = (): void => void useStore.setState({ searches: [] })

export const recentSearchOf = (placeLabel: string): Search | undefined =>
  useStore.getState().searches.find((search) => search.placeLabel.toLowerCase() === placeLabel.toLowerCase())

/** The line under a recent search's place. */
export const describeRecent = ({ radiusMiles, filters }: Search): string => [radiusLabel(radiusMiles), ...filterChips(filters).map(({ label }) => label)].join(' · ')

import type { Types } from 'mongoose'
import { matchesSearch, searchArea } from '@latchkey/contract/rules/matching'
import { Publication, type StoredPublication } from '@/models/Publication'
import type { StoredSavedSearch } from '@/models/SavedSearch'
import { isLive, loadHomes, type Home } from '@/services/listings/homes'
import { cardView, type CardView } from '@/services/privacy/views'
import { tileOf } from './tiles'

/** A live home: what a search asks of it, and what a mail shows of it. */
interface Standing {
  ownerId: string
  facts: Parameters<typeof matchesSearch>[0]
  card: CardView
}

interface Story {
  id: Types.ObjectId
  round: number
  announcedAt: number
  checkedAt: number
  /** Absent once the home is no longer live. */
  home?: Standing
}

/** An alert, and the round after which homes are new to it. */
export interface Reader { alert: StoredSavedSearch, after: number }

/** The newest of an alert's matches, and how many there are in all. */
export interface Digest { cards: CardView[], total: number }

export const HOMES_PER_MAIL = 20
const LOAD_BATCH = 200
/** How long a run trusts what it read of a home before it puts that home in a mail. */
const TRUST_MS = 5_000

const standingOf = (home: Home | undefined): Standing | undefined => {
  if (!home || !isLive(home)) {
    return undefined
  }
  const { ownerId, rentPcm, bedrooms, propertyType, furnished, petsAllowed, studentsSuitable, approxLat, approxLng } = home.listing
  return { ownerId: String(ownerId), facts: { rentPcm, bedrooms, propertyType, furnished, petsAllowed, studentsSuitable, approxLat, approxLng }, card: cardView(home) }
}

const check = async (stories: Story[]): Promise<void> => {
  for (let start = 0; start < stories.length; start += LOAD_BATCH) {
    const batch = stories.slice(start, start + LOAD_BATCH)
    const homes = await loadHomes(batch.map(({ id }) => id))
    for (const story of batch) {
      story.home = standingOf(homes.get(String(story.id)))
      story.checkedAt = performance.now()
    }
  }
}

/** The homes published up to one round, read once for a whole run and matched against each alert in memory. */
export class News {
  private readonly byTile = new Map<number, Story[]>()
  private loadedAfter: number

  constructor(readonly through: number) {
    this.loadedAfter = through
  }

  /** The tiles that hold a home. */
  get tiles(): number[] {
    return [...this.byTile.keys()]
  }

  /** Makes sure that every round after this one has been read. */
  async reachBack(after: number): Promise<void> {
    if (after >= this.loadedAfter) {
      return
    }
    const stories: Story[] = []
    const publications = Publication.find({ round: { $gt: after, $lte: this.loadedAfter } }).lean<Required<StoredPublication>[]>().cursor({ batchSize: 10 * LOAD_BATCH })
    for await (const { _id, round, announcedAt } of publications) {
      stories.push({ id: _id, round, announcedAt: announcedAt.getTime(), checkedAt: 0 })
    }
    await check(stories)
    for (const story of stories) {
      if (story.home) {
        const tile = tileOf({ lat: story.home.facts.approxLat, lng: story.home.facts.approxLng })
        const neighbours = this.byTile.get(tile) ?? []
        neighbours.push(story)
        this.byTile.set(tile, neighbours)
      }
    }
    this.loadedAfter = after
  }

  /** The homes that are new to an alert, that its search would show, and that are not its owner's. */
  matches({ alert, after }: Reader): Story[] {
    const area = searchArea(alert, alert.radiusMiles)
    const userId = String(alert.userId)
    const startsAt = alert.startsAt.getTime()
    const found: Story[] = []
    for (const tile of alert.tiles) {
      for (const story of this.byTile.get(tile) ?? []) {
        const { home } = story
        if (home && story.round > after && story.announcedAt >= startsAt && matchesSearch(home.facts, area, alert.filters) && home.ownerId !== userId) {
          found.push(story)
        }
      }
    }
    return found
  }

  /** What to tell each reader. The homes shown are read again if the run has gone on for a while, in case any has gone. */
  async digests(readers: Reader[], breathe: () => Promise<void>): Promise<Digest[]> {
    const trustedSince = performance.now() - TRUST_MS
    for (;;) {
      const digests: Digest[] = []
      const doubtful = new Set<Story>()
      for (const reader of readers) {
        await breathe()
        const found = this.matches(reader).sort((one, other) => other.announcedAt - one.announcedAt)
        const shown = found.slice(0, HOMES_PER_MAIL)
        shown.filter(({ checkedAt }) => checkedAt < trustedSince).forEach((story) => doubtful.add(story))
        digests.push({ cards: shown.flatMap(({ home }) => home?.card ?? []), total: found.length })
      }
      if (doubtful.size === 0) {
        return digests
      }
      await check([...doubtful])
    }
  }
}

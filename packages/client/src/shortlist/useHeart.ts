import type { CardOrWithheld, ListingOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { shortlistWords } from '../lang/shortlist'
import { useUser } from '../session/session'
import { requireSignIn } from '../session/signInGate'
import { setHeart, useTaps } from './hearts'

export type Heartable = CardOrWithheld | ListingOrWithheld

/** Picks the card's fields one by one, since a tap is stored on the device and a listing may hold an address. */
const cardOf = (home: Heartable): CardOrWithheld => {
  if (home.withheld) {
    return home
  }
  const { id, available, rentPcm, rentPw, bedrooms, propertyType, approxArea, approxLat, approxLng, availableFrom, publishedAt, demo } = home
  const shown = 'photos' in home ? { title: home.view === 'public' ? home.title : '', photo: home.photos[0] ?? null } : { title: home.title, photo: home.photo }
  return { id, available, rentPcm, rentPw, bedrooms, propertyType, approxArea, approxLat, approxLng, availableFrom, publishedAt, demo, withheld: false, saved: true, ...shown }
}

/** One home's heart. Only the component that calls this redraws when it is tapped. */
export const useHeart = (home: Heartable): { saved: boolean, label: string, toggle: () => void } => {
  const signedIn = useUser() !== null
  const tapped = useTaps(({ taps }) => taps.find((tap) => tap.card.id === home.id)?.saved)
  const saved = signedIn && (tapped ?? home.saved)
  return { saved, label: shortlistWords(saved ? 'remove' : 'save'), toggle: () => requireSignIn(() => setHeart(cardOf(home), !saved)) }
}

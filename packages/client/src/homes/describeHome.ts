import { MATERIAL_FIELDS } from '@latchkey/contract/choices'
import { formatDate, formatMoney, ukToday } from '@latchkey/contract/lang/format'
import { advertiserLabel, furnishingLabel, materialLabel } from '@latchkey/contract/lang/labels'
import { messages } from '@latchkey/contract/lang/messages'
import { hasDomesticRates, LETTING_LAW } from '@latchkey/contract/rules/lettingLaw'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { MARKER } from '@latchkey/masking/spans'
import { describeCard } from '../cards/describeCard'
import type { FullAddress } from './copying'
import { homeWords } from './words'

export type FactKind = 'beds' | 'type' | 'furnishing' | 'pets' | 'students'

/** A labelled value. `missing` marks "Not provided". */
export interface Row { label: string, value: string, missing?: boolean }

/** Something to know about a home before reading on. */
export interface Banner { tone: 'info' | 'warning', title: string, text: string }

/** The page's one main action. */
export type MainAction = { kind: 'enquire' | 'edit', label: string } | { kind: 'converse', label: string, conversationId: string }

export interface HomeText {
  monthly: string
  weekly: string
  facts: { kind: FactKind, label: string }[]
  terms: Row[]
  material: Row[]
  listedBy: string
  listedOn: string
  banners: Banner[]
  address?: FullAddress
  /** Whether enquiring would bring the address. */
  addressPending: boolean
  /** Explains the marker, where the text has one. */
  maskedNote?: string
  action?: MainAction
}

const row = (label: string, value: string | undefined): Row => ({ label, value: value || messages('notProvided'), missing: !value })

/** Every material field is always listed, so that a gap is plain to see. */
const materialOf = ({ material, nation, landlordRegistration }: Listing): Row[] => [
  ...MATERIAL_FIELDS.map((field) => row(field === 'councilTaxBand' && hasDomesticRates(nation) ? homeWords('rates') : materialLabel(field), material[field])),
  ...LETTING_LAW[nation].registration || landlordRegistration ? [row(homeWords('registration'), landlordRegistration)] : [],
]

const termsOf = ({ deposit, available, availableFrom }: Listing): Row[] => [
  row(homeWords('deposit'), deposit > 0 ? formatMoney(deposit) : homeWords('noDeposit')),
  ...available || availableFrom > ukToday() ? [row(homeWords('availableFrom'), availableFrom <= ukToday() ? homeWords('now') : formatDate(availableFrom))] : [],
]

const bannersOf = ({ status, demo, view }: Listing, isOwn: boolean): Banner[] => {
  const banner = (tone: Banner['tone'], key: 'own' | 'stranger' | 'draft' | 'hidden' | 'demo'): Banner => ({ tone, title: homeWords(`${key}Title`), text: homeWords(key) })
  return [
    ...status === 'let' || status === 'withdrawn' ? [{ tone: 'warning' as const, title: messages('noLongerAvailable'), text: homeWords('gone') }] : [],
    ...view === 'owner' && (status === 'draft' || status === 'hidden') ? [banner('warning', status)] : [],
    ...isOwn ? [banner('info', view === 'owner' ? 'own' : 'stranger')] : [],
    ...demo ? [banner('info', 'demo')] : [],
  ]
}

const actionOf = ({ conversationId, available }: Listing, isOwn: boolean): MainAction | undefined => {
  if (isOwn) {
    return { kind: 'edit', label: homeWords('edit') }
  }
  if (conversationId) {
    return { kind: 'converse', label: homeWords('openConversation'), conversationId }
  }
  return available ? { kind: 'enquire', label: homeWords('enquire') } : undefined
}

/** What a home's page says and offers, in the app and on the website alike. `isOwn` holds even when its owner looks as a stranger. */
export const describeHome = (home: Listing, isOwn: boolean): HomeText => {
  const { addressFull, postcode, publishedAt } = home
  const { monthly, weekly, beds, type } = describeCard({ ...home, photo: null })
  const facts: [FactKind, string | false | undefined][] = [
    ['beds', beds],
    ['type', type],
    ['furnishing', furnishingLabel(home.furnished)],
    ['pets', homeWords(home.petsAllowed ? 'petsAllowed' : 'noPets')],
    ['students', home.studentsSuitable && homeWords('studentsSuitable')],
  ]
  const advertiser = advertiserLabel(home.advertiser)
  const isMasked = home.view === 'public' && [home.title, home.description, ...home.features, ...home.inclusions, ...Object.values(home.material)].some((text) => text.includes(MARKER))
  return {
    monthly,
    weekly,
    facts: facts.flatMap(([kind, label]) => label ? [{ kind, label }] : []),
    terms: termsOf(home),
    material: materialOf(home),
    listedBy: homeWords('listedBy', { name: home.owner.displayName }),
    listedOn: publishedAt ? homeWords('listedOn', { advertiser, date: formatDate(publishedAt) }) : advertiser,
    banners: bannersOf(home, isOwn),
    address: addressFull && postcode ? { addressFull, postcode } : undefined,
    addressPending: home.view === 'public' && (home.available || home.status === 'draft'),
    maskedNote: isMasked ? homeWords('masked', { marker: MARKER }) : undefined,
    action: actionOf(home, isOwn),
  }
}

/** What stands in for a home that is withheld, or that does not exist. */
export const describeAbsence = (exists: boolean): { title: string, hint: string } => exists
  ? { title: messages('noLongerAvailable'), hint: homeWords('withheld') }
  : { title: homeWords('missingTitle'), hint: homeWords('missing') }

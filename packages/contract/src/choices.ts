// Kept apart from the schemas so that a page can list choices without loading zod.

export const PROPERTY_TYPES = ['flat', 'house', 'maisonette', 'bungalow', 'studio', 'room'] as const
export type PropertyType = typeof PROPERTY_TYPES[number]

export const FURNISHINGS = ['furnished', 'part', 'unfurnished'] as const
export type Furnishing = typeof FURNISHINGS[number]

export const LISTING_STATUSES = ['draft', 'live', 'let', 'withdrawn', 'hidden'] as const
export type ListingStatus = typeof LISTING_STATUSES[number]

export const ADVERTISERS = ['landlord', 'agent'] as const
export type Advertiser = typeof ADVERTISERS[number]

export const NATIONS = ['england', 'scotland', 'wales', 'northernIreland'] as const
export type Nation = typeof NATIONS[number]

export const QUESTION_KINDS = ['text', 'yesno', 'choice'] as const
export type QuestionKind = typeof QUESTION_KINDS[number]

export const MATERIAL_FIELDS = [
  'councilTaxBand',
  'epcRating',
  'bills',
  'broadband',
  'mobileCoverage',
  'parking',
  'floodRisk',
  'restrictions',
  'accessibility',
] as const
export type MaterialField = typeof MATERIAL_FIELDS[number]

export const RADII = [0, 1, 3, 5, 10, 15, 20, 25] as const
export type Radius = typeof RADII[number]

export const SORTS = ['newest', 'priceAsc', 'priceDesc'] as const
export type Sort = typeof SORTS[number]

export const PLACE_KINDS = ['city', 'town', 'village', 'area', 'borough', 'county', 'station', 'district', 'sector', 'postcode'] as const
export type PlaceKind = typeof PLACE_KINDS[number]

export const FREQUENCIES = ['instant', 'daily', 'weekly'] as const
export type Frequency = typeof FREQUENCIES[number]

export const USER_STATUSES = ['active', 'suspended', 'closed'] as const
export type UserStatus = typeof USER_STATUSES[number]

export const REPORT_TARGETS = ['listing', 'conversation'] as const
export type ReportTarget = typeof REPORT_TARGETS[number]

export const REPORT_REASONS = ['scam', 'misleading', 'discriminatory', 'offensive', 'alreadyLet', 'other'] as const
export type ReportReason = typeof REPORT_REASONS[number]

export const REPORT_STATUSES = ['open', 'reviewing', 'actioned', 'dismissed'] as const
export type ReportStatus = typeof REPORT_STATUSES[number]

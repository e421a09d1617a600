import type { Advertiser, Furnishing, ListingStatus, MaterialField, Nation, PlaceKind, PropertyType } from '../choices'
import { defineWords } from './defineWords'

export const propertyTypeLabel = defineWords<PropertyType>({
  flat: 'Flat',
  house: 'House',
  maisonette: 'Maisonette',
  bungalow: 'Bungalow',
  studio: 'Studio',
  room: 'Room',
})

export const furnishingLabel = defineWords<Furnishing>({
  furnished: 'Furnished',
  part: 'Part furnished',
  unfurnished: 'Unfurnished',
})

export const listingStatusLabel = defineWords<ListingStatus>({
  draft: 'Draft',
  live: 'Live',
  let: 'Let',
  withdrawn: 'Withdrawn',
  hidden: 'Hidden',
})

export const advertiserLabel = defineWords<Advertiser>({
  landlord: 'Landlord',
  agent: 'Letting agent',
})

export const nationLabel = defineWords<Nation>({
  england: 'England',
  scotland: 'Scotland',
  wales: 'Wales',
  northernIreland: 'Northern Ireland',
})

export const materialLabel = defineWords<MaterialField>({
  councilTaxBand: 'Council tax band',
  epcRating: 'EPC rating',
  bills: 'Bills and utilities',
  broadband: 'Broadband',
  mobileCoverage: 'Mobile coverage',
  parking: 'Parking',
  floodRisk: 'Flood risk',
  restrictions: 'Restrictions',
  accessibility: 'Accessibility',
})

export const placeKindLabel = defineWords<PlaceKind>({
  city: 'City',
  town: 'Town',
  village: 'Village',
  area: 'Area',
  borough: 'Borough',
  county: 'County',
  station: 'Station',
  district: 'Postcode district',
  sector: 'Postcode sector',
  postcode: 'Postcode',
})

export const ListingScreen = (): null => null

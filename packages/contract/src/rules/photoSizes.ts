/** The longest side of each size that is kept, in pixels. Both are JPEG, which every mail client and share preview can show. */
export const PHOTO_SIDES = { gallery: 1920, card: 800 } as const
export type PhotoSize = keyof typeof PHOTO_SIDES

/** The same photo at the size of a card or thumbnail. A photo's own `url` is the gallery size. */
export const cardPhotoUrl = (url: string): string => `${url}?size=card`

/** The same photo at the size of a card or thumbnail. A photo's own `url` is the gallery size. */
export const cardPhotoUrl = (url: string): string => `${url}?size=card`

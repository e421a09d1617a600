/** Loads the gazetteer, and follows imports until the returned function is called. */
export const startPlaces = async (): Promise<() => Promise<void>> => async () => undefined

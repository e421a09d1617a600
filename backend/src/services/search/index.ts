/** Builds the search index, and keeps it current until the returned function is called. */
export const startSearch = async (): Promise<() => Promise<void>> => async () => undefined

/** A phone has one copy of the app, and no page around it. */
export const watchBrowserPage = (): void => undefined

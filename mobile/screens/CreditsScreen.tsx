export const CreditsScreen = (): null => null

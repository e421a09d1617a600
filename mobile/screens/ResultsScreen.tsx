export const ResultsScreen = (): null => null

export const CloseAccountScreen = (): null => null

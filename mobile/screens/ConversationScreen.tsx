export const ConversationScreen = (): null => null

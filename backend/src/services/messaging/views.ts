import type * as z from 'zod'
import type { messageSchema } from '@latchkey/contract/schemas/messaging'
import type { StoredMessage } from '@/models/Message'
import type { Named } from '@/services/accounts/userViews'

export type MessageView = z.input<typeof messageSchema>

/** Pass the reader's `otherParty`, so that a leaver's details are gone at once and not only when the erasing job gets there. */
export const messageView = (message: StoredMessage, otherParty?: Named): MessageView => {
  const { answers = [], moveIn, householdSize, pets } = message
  const senderLeft = otherParty?.status === 'closed' && otherParty._id.equals(message.senderId)
  return {
    id: String(message._id),
    conversationId: String(message.conversationId),
    senderId: String(message.senderId),
    kind: message.kind,
    body: message.body,
    clientId: message.clientId,
    sentAt: message.sentAt,
    ...senderLeft ? { answers: [] } : { answers, moveIn, householdSize, pets },
  }
}

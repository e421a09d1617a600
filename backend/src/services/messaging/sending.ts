import type { Types } from 'mongoose'
import type { MessageInput } from '@latchkey/contract/schemas/messaging'
import { settings } from '@/config/settings'
import { MINUTE, spend } from '@/database/rateLimit'
import { conflict, forbidden } from '@/errors'
import { messagingWords } from '@/lang/messaging'
import { Message, type StoredMessage } from '@/models/Message'
import { suspended } from '@/services/accounts/caller'
import { holdOpen, writeAs } from '@/services/accounts/writeAs'
import { blocksBetween } from '@/services/safety/blocks'
import { appendMessage } from './append'
import { takeSeat } from './seats'
import { messageView, type MessageView } from './views'

/** Sends a message, or gives the one already sent under this `clientId`. HTTP and the socket both come here. */
export const sendMessage = async (senderId: Types.ObjectId, conversationId: string, { body, clientId }: MessageInput): Promise<MessageView> => {
  const sentBefore = (): Promise<StoredMessage | null> => Message.findOne({ conversationId, senderId, clientId }).lean()

  // A replay costs nothing, so that a message which did arrive is never reported as failed.
  const replayed = await sentBefore()
  if (replayed) {
    return messageView(replayed)
  }
  const limit = settings.MESSAGES_PER_MINUTE
  await spend({ name: 'messages', limit, seconds: MINUTE, reason: messagingWords('messagesPerMinute', { limit }) }, String(senderId))

  return messageView(await writeAs(senderId, async (sender) => {
    if (sender.status !== 'active') {
      throw suspended()
    }
    const seat = await takeSeat(conversationId, senderId)
    const raced = await sentBefore()
    if (raced) {
      return raced
    }
    if (seat.conversation.status === 'closed' || !await holdOpen(seat.otherId)) {
      throw conflict('conversation_ended', messagingWords('ended'))
    }
    const { byMe, byThem } = await blocksBetween(senderId, seat.otherId)
    if (byMe) {
      throw forbidden('blocked_by_you', messagingWords('blockedByYou'))
    }
    return appendMessage(seat, { kind: 'text', body, clientId }, { delivered: !byThem })
  }))
}

import type { Types } from 'mongoose'
import { totalUnread } from '@/services/messaging/unread'
import { closePeer, sendFrame } from './peer'
import type { Presence } from './presence'

export type TellUnread = (userId: Types.ObjectId, conversationId: string, unread: number) => void

/**
 * Sends `unread.update`. The total takes a query, which must not hold up other people's events,
 * so each user has a line of their own, in which a burst of changes shares one query and the latest always goes last.
 */
export const unreadNotices = (presence: Presence): TellUnread => {
  const waiting = new Map<string, Map<string, number>>()

  const drain = async (userId: Types.ObjectId, counts: Map<string, number>): Promise<void> => {
    try {
      while (counts.size > 0) {
        const batch = [...counts]
        counts.clear()
        const total = await totalUnread(userId)
        for (const [conversationId, unread] of batch) {
          sendFrame(presence.listening(userId), { type: 'unread.update', data: { conversationId, unread, total } })
        }
      }
    } catch {
      presence.of(userId).forEach((peer) => closePeer(peer, 'restart', 'unavailable'))
    } finally {
      waiting.delete(String(userId))
    }
  }

  return (userId, conversationId, unread) => {
    const line = waiting.get(String(userId))
    if (line) {
      line.set(conversationId, unread)
    } else if (presence.listening(userId).length > 0) {
      const counts = new Map([[conversationId, unread]])
      waiting.set(String(userId), counts)
      void drain(userId, counts)
    }
  }
}

import type { mongo } from 'mongoose'
import { watchChanges } from '@/database/watchChanges'
import { Conversation, FIELDS_OF, type StoredConversation } from '@/models/Conversation'
import { Message, type StoredMessage } from '@/models/Message'
import { Session } from '@/models/Session'
import { User } from '@/models/User'
import { messageView } from '@/services/messaging/views'
import { closePeer, sendFrame } from './peer'
import type { Presence } from './presence'
import { unreadNotices } from './unreadNotices'

const changed = (field: string): string => `updateDescription.updatedFields.${field}`

/**
 * Turns what any node commits into events for this node's sockets. It is one stream, so they keep the order of committing.
 * @param onGap is called if events were missed.
 */
export const startRelay = (presence: Presence, onGap: () => void): Promise<() => Promise<void>> => {
  const [messages, conversations, sessions, users] = [Message.collection.name, Conversation.collection.name, Session.collection.name, User.collection.name]
  const tellUnread = unreadNotices(presence)

  const relayMessage = (message: StoredMessage): void => {
    const peers = message.audience.flatMap((userId) => presence.listening(userId))
    if (peers.length > 0) {
      sendFrame(peers, { type: 'message.new', data: messageView(message) })
    }
  }

  const relayUnread = (conversation: StoredConversation, updated: Partial<StoredConversation>): void => {
    for (const { user, unread } of Object.values(FIELDS_OF)) {
      if (updated[unread] !== undefined) {
        tellUnread(conversation[user], String(conversation._id), updated[unread])
      }
    }
  }

  const signOut = (id: unknown, reason: string): void => presence.of(id).forEach((peer) => closePeer(peer, 'sessionEnded', reason))

  const onChange = (change: mongo.ChangeStreamDocument): void => {
    if (change.operationType === 'insert') {
      relayMessage(change.fullDocument as StoredMessage)
    } else if (change.operationType === 'delete') {
      signOut(change.documentKey._id, 'session_ended')
    } else if (change.operationType === 'update') {
      const updated = change.updateDescription.updatedFields ?? {}
      if (change.ns.coll === users) {
        signOut(change.documentKey._id, updated.status === 'closed' ? 'account_closed' : 'suspended')
      } else if (change.fullDocument) {
        relayUnread(change.fullDocument as StoredConversation, updated)
      }
    }
  }

  return watchChanges({
    collections: [messages, conversations, sessions, users],
    pipeline: [{
      $match: {
        $or: [
          { 'ns.coll': messages, 'operationType': 'insert' },
          ...Object.values(FIELDS_OF).map(({ unread }) => ({ 'ns.coll': conversations, [changed(unread)]: { $exists: true } })),
          { 'ns.coll': sessions, 'operationType': 'delete' },
          { 'ns.coll': users, [changed('status')]: { $in: ['suspended', 'closed'] } },
        ],
      },
    }],
    lookUp: true,
    onChange,
    onGap,
  })
}

import * as z from 'zod'
import { idSchema, pageOf, pageQuerySchema } from '../schemas/common'
import { conversationSchema, conversationSummarySchema, enquiryInputSchema, messageInputSchema, messageSchema } from '../schemas/messaging'
import type { RouteTable } from './spec'

export const messagingRoutes = {
  'POST /conversations': { summary: 'Sends an enquiry, or gives the conversation that already exists', access: 'member', body: enquiryInputSchema, reply: conversationSchema },
  'GET /conversations': {
    summary: 'The inbox, latest first, or only the conversations about one listing',
    access: 'member',
    query: pageQuerySchema.extend({ listingId: idSchema.optional() }),
    reply: pageOf(conversationSummarySchema),
  },
  'GET /conversations/:id': { summary: 'A conversation, with its listing and the address', access: 'member', reply: conversationSchema },
  'GET /conversations/:id/messages': {
    summary: 'Messages, newest first. With `after`, those that follow that message, and the cursor leads on to later ones',
    access: 'member',
    query: pageQuerySchema.extend({ after: idSchema.optional() }),
    reply: pageOf(messageSchema),
  },
  'POST /conversations/:id/messages': { summary: 'Sends a message, once for each `clientId`', access: 'member', body: messageInputSchema, reply: messageSchema },
  'POST /conversations/:id/read': { summary: 'Marks a conversation read, or only as far as the message `upTo`', access: 'member', query: z.object({ upTo: idSchema.optional() }) },
  'GET /me/unread': { summary: 'How many messages are unread in all', access: 'member', reply: z.object({ total: z.int() }) },
  'PUT /me/push-token': { summary: 'Registers this device for push', access: 'member', body: z.object({ token: z.string().trim().min(1).max(500) }) },
} as const satisfies RouteTable

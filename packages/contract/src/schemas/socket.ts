import * as z from 'zod'
import { errorSchema, idSchema, timeSchema } from './common'
import { messageInputSchema, messageSchema } from './messaging'

const outgoingSchema = messageInputSchema.extend({ conversationId: idSchema })
export type Outgoing = z.output<typeof outgoingSchema>

export const clientFrameSchema = z.discriminatedUnion('type', [
  /** With no token, the website's cookie is used. */
  z.object({ type: z.literal('auth'), data: z.object({ token: z.string().max(1_000).optional() }).optional() }),
  z.object({ type: z.literal('message.send'), data: outgoingSchema }),
  /** Browsers hide the protocol's own pings, so a client checks its line with this. */
  z.object({ type: z.literal('ping') }),
])
export type ClientFrame = z.output<typeof clientFrameSchema>

const statusSchema = z.discriminatedUnion('status', [
  z.object({ clientId: z.string(), status: z.literal('sent'), id: idSchema, sentAt: timeSchema }),
  errorSchema.extend({ clientId: z.string(), status: z.literal('failed') }),
])
export type MessageStatus = z.output<typeof statusSchema>

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('message.status'), data: statusSchema }),
  z.object({ type: z.literal('message.new'), data: messageSchema }),
  z.object({ type: z.literal('unread.update'), data: z.object({ conversationId: idSchema, unread: z.int(), total: z.int() }) }),
  /** A frame that could not be read, and names no message to fail. */
  z.object({ type: z.literal('error'), data: errorSchema }),
])
export type ServerFrame = z.output<typeof serverFrameSchema>

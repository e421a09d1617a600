import * as z from 'zod'
import { LIMITS } from '../limits'
import { ENQUIRY_LIMITS } from '../rules/answers'
import { daySchema, idSchema, prose, timeSchema } from './common'
import { cardOrWithheldSchema, listingOrWithheldSchema } from './listingViews'
import { displayNameSchema, personSchema } from './users'

export const MESSAGE_KINDS = ['enquiry', 'text', 'system'] as const
export type MessageKind = typeof MESSAGE_KINDS[number]

export const SIDES = ['renter', 'landlord'] as const
export type Side = typeof SIDES[number]

/** The sender's own name for a message, which makes sending it twice harmless. */
export const clientIdSchema = z.string().min(1).max(100)

export const messageInputSchema = z.object({ body: prose(1, LIMITS.message), clientId: clientIdSchema })
export type MessageInput = z.output<typeof messageInputSchema>

export const enquiryInputSchema = messageInputSchema.extend({
  listingId: idSchema,
  answers: z.array(z.object({ questionId: z.string().max(100), value: prose(0, LIMITS.message) })).max(LIMITS.questions).default([]),
  moveIn: daySchema.nullish(),
  householdSize: z.int().min(1).max(ENQUIRY_LIMITS.householdSize).nullish(),
  pets: z.boolean().nullish(),
  /** Saved to the profile, since a new user is first asked for a name here. */
  displayName: displayNameSchema.optional(),
})
export type EnquiryInput = z.output<typeof enquiryInputSchema>

/** An answer keeps its question's words, so that a later edit of the listing cannot garble it. */
const answerSchema = z.object({ questionId: z.string(), question: z.string(), value: z.string() })
export type Answer = z.output<typeof answerSchema>

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  kind: z.enum(MESSAGE_KINDS),
  body: z.string(),
  answers: z.array(answerSchema),
  moveIn: z.string().optional(),
  householdSize: z.int().optional(),
  pets: z.boolean().optional(),
  clientId: z.string(),
  /** No two messages of a conversation share one, so it is also their order. */
  sentAt: timeSchema,
})
export type Message = z.output<typeof messageSchema>

/** A row of the inbox, as one of the two people sees it. */
export const conversationSummarySchema = z.object({
  id: idSchema,
  listingId: idSchema,
  renterId: idSchema,
  landlordId: idSchema,
  /** The caller's own part in it. */
  role: z.enum(SIDES),
  listing: cardOrWithheldSchema,
  otherParty: personSchema,
  lastMessage: messageSchema.nullable(),
  unread: z.int(),
  status: z.enum(['open', 'closed']),
  blockedByMe: z.boolean(),
  createdAt: timeSchema,
  lastMessageAt: timeSchema,
})
export type ConversationSummary = z.output<typeof conversationSummarySchema>

/** One conversation, with the whole listing and so with its address. */
export const conversationSchema = conversationSummarySchema.extend({ listing: listingOrWithheldSchema })
export type Conversation = z.output<typeof conversationSchema>

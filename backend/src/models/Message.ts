import { model, Schema, type Types } from 'mongoose'
import { MESSAGE_KINDS, type Answer, type MessageKind } from '@latchkey/contract/schemas/messaging'
import { PLAIN, userRef } from './fields'

/** `maskedValue` is to an answer what `maskedBody` is to a message. */
type StoredAnswer = Answer & { maskedValue?: string }

/** What an enquiry tells of the renter. It is erased when they close their account. */
export interface EnquiryDetails { answers?: StoredAnswer[], moveIn?: string, householdSize?: number, pets?: boolean }

export interface StoredMessage extends EnquiryDetails {
  _id: Types.ObjectId
  conversationId: Types.ObjectId
  senderId: Types.ObjectId
  /** Who may ever see it: both people, or across a block the sender alone. */
  audience: Types.ObjectId[]
  kind: MessageKind
  body: string
  /** What moderators read in its place, once the address that it mentions has been erased. */
  maskedBody?: string
  clientId: string
  /** Rises strictly within a conversation, in the order of committing. */
  sentAt: Date
}

const schema = new Schema<StoredMessage>({
  conversationId: { type: Schema.Types.ObjectId, ref: 'Conversation', required: true },
  senderId: userRef,
  audience: [userRef],
  kind: { type: String, enum: MESSAGE_KINDS, required: true },
  body: { type: String, required: true },
  maskedBody: String,
  answers: { type: [new Schema<StoredAnswer>({ questionId: String, question: String, value: String, maskedValue: String }, { ...PLAIN, _id: false })], default: undefined },
  moveIn: String,
  householdSize: Number,
  pets: Boolean,
  clientId: { type: String, required: true },
  sentAt: { type: Date, required: true },
}, PLAIN)
schema.index({ conversationId: 1, senderId: 1, clientId: 1 }, { unique: true })
schema.index({ conversationId: 1, audience: 1, sentAt: -1, _id: -1 })
schema.index({ senderId: 1, kind: 1 }, { partialFilterExpression: { kind: 'enquiry' } })

export const Message = model('Message', schema, 'messages')

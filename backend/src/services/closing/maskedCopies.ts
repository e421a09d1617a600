// Masking a bare street or house name takes the address, which closing erases. So a message that holds one gets a masked copy first.
import type { Types } from 'mongoose'
import type { HomeAddress } from '@latchkey/masking/masker'
import { groupBy } from '@/lists'
import { Conversation } from '@/models/Conversation'
import { Listing } from '@/models/Listing'
import { Message, type StoredMessage } from '@/models/Message'
import { maskForModerators } from '@/services/moderation/masking'
import { inBatches } from './batches'

type Written = Pick<StoredMessage, '_id' | 'conversationId' | 'body' | 'answers'>
type Copy = { updateOne: { filter: object, update: object } }

/** Each copy lies inside its answer, and so is erased with it. The filter keeps it from bringing back one that has just gone. */
const copyAnswers = ({ _id, conversationId, answers = [] }: Written, home: HomeAddress | undefined): Copy[] => answers.flatMap(({ question, value }, index) => {
  const [, masked] = maskForModerators([question, value], home)
  const filter = { _id, conversationId, [`answers.${index}`]: { $exists: true } }
  return masked === value ? [] : { updateOne: { filter, update: { [`answers.${index}.maskedValue`]: masked } } }
})

const copyThread = (thread: Written[], home: HomeAddress | undefined): Copy[] => {
  const masked = maskForModerators(thread.map(({ body }) => body), home)
  return [
    ...thread.flatMap(({ _id, conversationId, body }, index) =>
      masked[index] === body ? [] : { updateOne: { filter: { _id, conversationId }, update: { maskedBody: masked[index] } } }),
    ...thread.flatMap((message) => copyAnswers(message, home)),
  ]
}

/** @param homes by the id of a conversation about each. */
const copyMessages = async (homes: Map<string, HomeAddress | undefined>): Promise<void> => {
  const inOrder = Message.find({ conversationId: { $in: [...homes.keys()] } }, { conversationId: 1, body: 1, answers: 1 }).sort({ conversationId: 1, sentAt: 1 })
  for await (const messages of inBatches(inOrder.lean())) {
    const threads = groupBy(messages, ({ conversationId }) => String(conversationId))
    await Message.bulkWrite([...threads].flatMap(([id, thread]) => copyThread(thread, homes.get(id))))
  }
}

/** Call it before an owner's addresses are erased. It covers every conversation, since a renter may report one only once its landlord has gone. */
export const keepMaskedCopies = async (ownerId: Types.ObjectId): Promise<void> => {
  for await (const listings of inBatches(Listing.find({ ownerId, addressFull: { $gt: '' } }, { addressFull: 1, postcode: 1, approxArea: 1 }).lean())) {
    const homes = new Map(listings.map((listing) => [String(listing._id), listing]))
    for await (const conversations of inBatches(Conversation.find({ listingId: { $in: [...homes.keys()] } }, { listingId: 1 }).lean())) {
      await copyMessages(new Map(conversations.map(({ _id, listingId }) => [String(_id), homes.get(String(listingId))])))
    }
  }
}

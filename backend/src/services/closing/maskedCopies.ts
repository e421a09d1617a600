// Masking a bare street or house name takes the address, which closing erases. So text that holds one gets a masked copy first.
import type { Types } from 'mongoose'
import type { HomeAddress } from '@latchkey/masking/masker'
import { Conversation } from '@/models/Conversation'
import { Listing } from '@/models/Listing'
import { Message } from '@/models/Message'
import { Report } from '@/models/Report'
import { maskForModerators } from '@/services/moderation/masking'
import { inBatches } from './batches'

/** Homes by the id of what can be reported: the listing itself, or a conversation about it. */
type Homes = Map<string, HomeAddress | undefined>

const copyReports = async (homes: Homes): Promise<void> => {
  for await (const reports of inBatches(Report.find({ targetId: { $in: [...homes.keys()] } }, { targetId: 1, details: 1 }).lean())) {
    await Report.bulkWrite(reports.flatMap(({ _id, targetId, details }) => {
      const [maskedDetails] = maskForModerators([details], homes.get(String(targetId)))
      return maskedDetails === details ? [] : { updateOne: { filter: { _id }, update: { maskedDetails } } }
    }))
  }
}

const copyMessages = async (homes: Homes): Promise<void> => {
  const inOrder = Message.find({ conversationId: { $in: [...homes.keys()] } }, { conversationId: 1, body: 1 }).sort({ conversationId: 1, sentAt: 1 })
  for await (const messages of inBatches(inOrder.lean())) {
    const threads = new Map<string, typeof messages>()
    for (const message of messages) {
      const id = String(message.conversationId)
      const thread = threads.get(id) ?? []
      threads.set(id, thread)
      thread.push(message)
    }
    await Message.bulkWrite([...threads].flatMap(([id, thread]) => {
      const masked = maskForModerators(thread.map(({ body }) => body), homes.get(id))
      return thread.flatMap(({ _id, conversationId, body }, index) =>
        masked[index] === body ? [] : { updateOne: { filter: { _id, conversationId }, update: { maskedBody: masked[index] } } })
    }))
  }
}

/** Call it before an owner's addresses are erased. It covers every conversation, since a renter may report one only once its landlord has gone. */
export const keepMaskedCopies = async (ownerId: Types.ObjectId): Promise<void> => {
  for await (const listings of inBatches(Listing.find({ ownerId, addressFull: { $gt: '' } }, { addressFull: 1, postcode: 1, approxArea: 1 }).lean())) {
    const ofListing: Homes = new Map(listings.map((listing) => [String(listing._id), listing]))
    await copyReports(ofListing)
    for await (const conversations of inBatches(Conversation.find({ listingId: { $in: [...ofListing.keys()] } }, { listingId: 1 }).lean())) {
      const ofConversation: Homes = new Map(conversations.map(({ _id, listingId }) => [String(_id), ofListing.get(String(listingId))]))
      await copyReports(ofConversation)
      await copyMessages(ofConversation)
    }
  }
}

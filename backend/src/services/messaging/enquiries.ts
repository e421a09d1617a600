import { messages } from '@latchkey/contract/lang/messages'
import { checkAnswers } from '@latchkey/contract/rules/answers'
import type { EnquiryInput } from '@latchkey/contract/schemas/messaging'
import { badInput, conflict, forbidden, notFound } from '@/errors'
import { messagingWords } from '@/lang/messaging'
import { Conversation } from '@/models/Conversation'
import { suspended, type OpenUser } from '@/services/accounts/caller'
import { holdOpen, writeAs } from '@/services/accounts/writeAs'
import { isLive, loadHome, type Home } from '@/services/listings/homes'
import { rename } from '@/services/privacy/names'
import { isBlockedEitherWay } from '@/services/safety/blocks'
import { appendMessage } from './append'
import { viewConversation, type ConversationView } from './conversations'
import { mailEnquiry } from './emails'
import { withinEnquiryLimits } from './enquiryLimits'
import { seatAt } from './seats'

const findExisting = async (renter: OpenUser, listingId: string): Promise<{ id: string, created: false } | undefined> => {
  const existing = await Conversation.exists({ listingId, renterId: renter._id })
  return existing ? { id: String(existing._id), created: false } : undefined
}

const openToEnquiry = async (renter: OpenUser, listingId: string): Promise<{ home: Home, landlord: OpenUser }> => {
  const home = await loadHome(listingId)
  if (!home || (home.listing.status === 'draft' && !home.owner._id.equals(renter._id))) {
    throw notFound()
  }
  if (home.owner._id.equals(renter._id) || home.owner.status === 'suspended' || await isBlockedEitherWay(renter._id, home.owner._id)) {
    throw forbidden('cannot_contact', messages('cannotContact'))
  }
  const landlord = isLive(home) && await holdOpen(home.owner._id)
  if (!landlord) {
    throw conflict('no_longer_available', messagingWords('notAvailable'))
  }
  return { home, landlord }
}

const begin = async (renter: OpenUser, { listingId, displayName, body, clientId, ...details }: EnquiryInput): Promise<{ id: string, created: true }> => {
  if (renter.status !== 'active') {
    throw suspended()
  }
  const { home, landlord } = await openToEnquiry(renter, listingId)
  // The masked questions are the ones that the renter saw, and a fault quotes them.
  const answers = checkAnswers(home.listing.masked.questions, details.answers)
  if (!answers.ok) {
    throw badInput(answers.fields)
  }
  await rename(renter, displayName)
  const conversation = (await Conversation.create({ listingId, renterId: renter._id, landlordId: landlord._id })).toObject()
  await appendMessage(seatAt(conversation, 'renter'), {
    kind: 'enquiry',
    body,
    clientId,
    answers: answers.value,
    moveIn: details.moveIn ?? undefined,
    householdSize: details.householdSize ?? undefined,
    pets: details.pets ?? undefined,
  }, { delivered: true })
  await mailEnquiry(landlord, conversation, home)
  return { id: String(conversation._id), created: true }
}

/** Starts a renter's one conversation about a home, which is what earns them its address. */
export const sendEnquiry = async (user: OpenUser, input: EnquiryInput, networkKey: string): Promise<ConversationView> => {
  const { id } = await findExisting(user, input.listingId) ?? await withinEnquiryLimits(user, networkKey, () =>
    writeAs(user._id, async (renter) => await findExisting(renter, input.listingId) ?? begin(renter, input)))
  return viewConversation(user, id)
}

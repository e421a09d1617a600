import { deviceSchema } from '@latchkey/contract/schemas/account'
import { alertSchema } from '@latchkey/contract/schemas/alerts'
import { listingSchema } from '@latchkey/contract/schemas/listingViews'
import { messageSchema } from '@latchkey/contract/schemas/messaging'
import { blockSchema, reportSchema } from '@latchkey/contract/schemas/safety'
import { userSchema } from '@latchkey/contract/schemas/users'
import { eraseFromOutbox } from '@/mail/outbox'
import { AuditEntry } from '@/models/AuditEntry'
import { Block } from '@/models/Block'
import { Closure } from '@/models/Closure'
import { Conversation } from '@/models/Conversation'
import { EnquiryRefusals } from '@/models/EnquiryRefusals'
import { Listing } from '@/models/Listing'
import { Mail } from '@/models/Mail'
import { Message } from '@/models/Message'
import { PhotoFile } from '@/models/PhotoFile'
import { RateCounter } from '@/models/RateCounter'
import { Report } from '@/models/Report'
import { SavedSearch } from '@/models/SavedSearch'
import { Session } from '@/models/Session'
import { ShortlistItem } from '@/models/ShortlistItem'
import { SignInCode } from '@/models/SignInCode'
import { Suspension } from '@/models/Suspension'
import { User } from '@/models/User'
import { deviceView } from '@/services/accounts/devices'
import { selfView } from '@/services/accounts/userViews'
import { alertView } from '@/services/alerts/savedSearches'
import { eraseEnquiryDetailsOf } from '@/services/messaging/ending'
import { withUser } from '@/services/messaging/seats'
import { erasePhotosOf } from '@/services/photos/photos'
import { ownerView } from '@/services/privacy/views'
import { blockViews } from '@/services/safety/blocks'
import { reportViews } from '@/services/safety/reports'
import { inBatches } from './batches'
import { blankListings, blankUser } from './blanks'
import { leaveConversations } from './conversations'
import { listOf } from './exportList'
import { conversationHeadSchema, conversationHeadView, messagesSeenBy, savedHomeSchema, savedHomeViews, seatsOf } from './exportViews'
import { keepMaskedCopies } from './maskedCopies'
import { unlinkReports } from './reports'
import type { ClosingRule } from './rule'

const OLDEST_FIRST = { createdAt: 1, _id: 1 } as const

/**
 * What closing an account does to each model that refers to a user, and what each adds to the export.
 * The tests fail for a model that is missing. Rules run in this order, so the most personal things go first.
 */
export const RULES: ClosingRule[] = [
  {
    model: User,
    end: ({ user }) => blankUser(user),
    exports: { profile: ({ user }) => userSchema.parse(selfView(user)) },
  },
  {
    model: Session,
    end: ({ user }) => Session.deleteMany({ userId: user._id }),
    counts: { devices: (userId) => Session.countDocuments({ userId }) },
    exports: {
      devices: (caller) => listOf(deviceSchema, inBatches(Session.find({ userId: caller.user._id }).lean()), (rows) => rows.map((row) => deviceView(row, caller))),
    },
  },
  {
    model: SignInCode,
    end: ({ emailKey }) => SignInCode.deleteOne({ _id: emailKey }),
  },
  {
    model: Mail,
    end: ({ emailKey }) => Mail.deleteMany({ emailKey }),
    // Ids rise with time, so this spares the confirmation and any mail to a new account at that address.
    erase: async ({ emailKey, confirmationId }) => confirmationId && eraseFromOutbox(emailKey, (mailId) => mailId >= String(confirmationId)),
  },
  {
    model: Closure,
    keptBecause: 'It is the note that erasing is owed, and goes when the last rule has run.',
  },
  {
    model: Suspension,
    keptBecause: 'It is under the email\'s key and not the account, so that closing and rejoining does not shed it.',
  },
  {
    model: RateCounter,
    keptBecause: 'It holds only an id or an email\'s key, and expires within a day.',
  },
  {
    model: EnquiryRefusals,
    erase: ({ _id }) => EnquiryRefusals.updateMany({ userId: _id }, { $unset: { userId: 1 } }),
  },
  {
    model: AuditEntry,
    erase: ({ _id }) => AuditEntry.updateMany({ subjectId: _id }, { $unset: { subjectId: 1 } }),
  },
  {
    model: ShortlistItem,
    erase: ({ _id }) => ShortlistItem.deleteMany({ userId: _id }),
    counts: { savedHomes: (userId) => ShortlistItem.countDocuments({ userId }) },
    exports: {
      shortlist: ({ user }) => listOf(savedHomeSchema, inBatches(ShortlistItem.find({ userId: user._id }).sort(OLDEST_FIRST).lean()), savedHomeViews),
    },
  },
  {
    model: SavedSearch,
    erase: ({ _id }) => SavedSearch.deleteMany({ userId: _id }),
    counts: { alerts: (userId) => SavedSearch.countDocuments({ userId }) },
    exports: {
      alerts: ({ user }) => listOf(alertSchema, inBatches(SavedSearch.find({ userId: user._id }).sort(OLDEST_FIRST).lean()), (rows) => rows.map(alertView)),
    },
  },
  {
    model: Block,
    erase: ({ _id }) => Block.deleteMany({ $or: [{ blockerId: _id }, { blockedId: _id }] }),
    counts: { blocks: (blockerId) => Block.countDocuments({ blockerId }) },
    exports: {
      blocks: ({ user }) => listOf(blockSchema, inBatches(Block.find({ blockerId: user._id }).sort(OLDEST_FIRST).lean()), (rows) => blockViews(user._id, rows)),
    },
  },
  {
    model: Report,
    erase: ({ _id }) => unlinkReports(_id),
    counts: { reports: (reporterId) => Report.countDocuments({ reporterId }) },
    exports: {
      reports: ({ user }) => listOf(reportSchema, inBatches(Report.find({ reporterId: user._id }).sort(OLDEST_FIRST).lean()), reportViews),
    },
  },
  {
    model: Listing,
    erase: ({ _id }) => keepMaskedCopies(_id).then(() => blankListings(_id)),
    counts: {
      liveListings: (ownerId) => Listing.countDocuments({ ownerId, status: 'live' }),
      otherListings: (ownerId) => Listing.countDocuments({ ownerId, status: { $ne: 'live' } }),
    },
    exports: {
      listings: ({ user }) => listOf(listingSchema, inBatches(Listing.find({ ownerId: user._id }).sort(OLDEST_FIRST).lean()), (rows) => rows.map((listing) => ownerView({ listing, owner: user }))),
    },
  },
  {
    model: PhotoFile,
    erase: ({ _id }) => erasePhotosOf(_id),
  },
  {
    model: Conversation,
    erase: ({ _id }) => leaveConversations(_id),
    counts: { conversations: (userId) => Conversation.countDocuments(withUser(userId)) },
    exports: {
      conversations: ({ user }) => listOf(conversationHeadSchema, seatsOf(user), (seats) => seats.map(conversationHeadView)),
    },
  },
  {
    model: Message,
    erase: ({ _id }) => eraseEnquiryDetailsOf(_id),
    exports: { messages: ({ user }) => listOf(messageSchema, messagesSeenBy(user), (views) => views) },
  },
]

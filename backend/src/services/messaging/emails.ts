// These emails hold nothing that anyone typed: a message or a title might give the address, and a name must stay erasable.
import { propertyTypeLabel } from '@latchkey/contract/lang/labels'
import { conversationPath } from '@latchkey/contract/product'
import { publicUrl } from '@/config/settings'
import { messagingWords } from '@/lang/messaging'
import { button, footnote, layOut, paragraph } from '@/mail/layout'
import { queueMail } from '@/mail/queue'
import type { StoredConversation } from '@/models/Conversation'
import type { OpenUser } from '@/services/accounts/caller'
import type { Home } from '@/services/listings/homes'
import { cardOrWithheldView } from '@/services/privacy/views'

const nameOf = (home: Home): string => {
  const card = cardOrWithheldView(home)
  if (card.withheld) {
    return messagingWords('aHome')
  }
  const type = propertyTypeLabel(card.propertyType).toLowerCase()
  const counted = card.bedrooms > 0 && !['studio', 'room'].includes(card.propertyType)
  return messagingWords('home', { kind: counted ? messagingWords('bedsAndType', { beds: card.bedrooms, type }) : type, area: card.approxArea })
}

const notify = async (kind: 'enquiry' | 'unread', user: OpenUser, conversation: StoredConversation, home: Home, count: number): Promise<void> => {
  if (!user.emailMessages || user.status !== 'active') {
    return
  }
  const values = { home: nameOf(home), count }
  const subject = messagingWords(`${kind}Subject`, values)
  await queueMail([{
    to: user.email,
    subject,
    ...layOut(subject, [
      paragraph(messagingWords(`${kind}Line`, values)),
      button(messagingWords(`${kind}Button`), publicUrl() + conversationPath(String(conversation._id))),
      footnote(messagingWords('whyMailed'), { label: messagingWords('turnOff'), url: `${publicUrl()}/account` }),
    ]),
  }])
}

export const mailEnquiry = (landlord: OpenUser, conversation: StoredConversation, home: Home): Promise<void> => notify('enquiry', landlord, conversation, home, 1)

export const mailUnread = (user: OpenUser, conversation: StoredConversation, home: Home, count: number): Promise<void> => notify('unread', user, conversation, home, count)

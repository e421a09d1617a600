import { messages } from '@latchkey/contract/lang/messages'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { RETENTION } from '@latchkey/contract/rules/retention'
import { publicUrl } from '@/config/settings'
import { accountWords } from '@/lang/account'
import { footnote, layOut, paragraph } from '@/mail/layout'
import type { Letter } from '@/mail/queue'

/** The last email to a closed account. It holds nothing of them but the address that it goes to. */
export const confirmationLetter = (to: string): Letter => ({
  to,
  subject: accountWords('closedSubject', { product: PRODUCT_NAME }),
  ...layOut(accountWords('closedHeading'), [
    paragraph(accountWords('closedErased')),
    paragraph(accountWords('closedKept', { formerUser: messages('formerUser'), days: RETENTION.settledReportDays })),
    footnote(accountWords('closedLast'), { label: accountWords('privacyLink'), url: `${publicUrl()}/privacy` }),
  ]),
})

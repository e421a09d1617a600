import { common } from '@latchkey/client/lang/common'
import { useUnreadTotal } from '@latchkey/client/messaging/useUnreadTotal'
import { useUser } from '@latchkey/client/session/session'
import { shellWords } from '@/lang/shell'

export interface MenuEntry { to: string, label: string, unread?: number }

/** The site's sections, for the header and for the phone's drawer. */
export const useMenu = (): MenuEntry[] => {
  const user = useUser()
  const unread = useUnreadTotal()
  return [
    { to: '/', label: common('search') },
    { to: '/shortlist', label: common('shortlist') },
    { to: '/messages', label: common('messages'), unread },
    { to: '/alerts', label: common('alerts') },
    ...user ? [{ to: '/my-listings', label: shellWords('myListings') }, { to: '/account', label: common('account') }] : [],
  ]
}

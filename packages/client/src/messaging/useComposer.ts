import { nanoid } from 'nanoid'
import { LIMITS } from '@latchkey/contract/limits'
import { trimText } from '@latchkey/contract/rules/blankText'
import { editDraft, useDraft } from './drafts'
import { sendQueue } from './live'
import { conversationWords as words } from './words'

export interface Composer {
  text: string
  setText: (text: string) => void
  canSend: boolean
  send: () => void
  /** A long paste is never cut short: it waits here to be shortened. */
  fault?: string
}

export const useComposer = (conversationId: string): Composer => {
  const name = `message:${conversationId}`
  const text = useDraft(name).text ?? ''
  const body = trimText(text)
  // As the server counts, where an emoji is one character and not two.
  const over = [...body].length - LIMITS.message
  const canSend = body !== '' && over <= 0
  return {
    text,
    setText: (typed) => editDraft(name, typed ? { text: typed } : null),
    canSend,
    send: () => {
      if (canSend) {
        sendQueue.add({ conversationId, body, clientId: nanoid() })
        editDraft(name, null)
      }
    },
    fault: over > 0 ? words('tooLong', { over, limit: LIMITS.message }) : undefined,
  }
}

import { useQuery } from '@tanstack/react-query'
import { useLayoutEffect, useState } from 'react'
import { api } from '../api/api'
import { troubleOf } from '../cache/loadState'
import { checkSession } from '../session/checkSession'
import { currentUserId, leaveSession, useSessionEnding, useUser } from '../session/session'
import { closingWords } from './closingWords'
import { confirms, describeClosing, type Consequences } from './describeClosing'
import { requestClosing } from './requestClosing'

/** All that the closing screen draws and can do. */
export interface Closing extends Consequences {
  /** The account to close, or null for a guest. */
  email: string | null
  /** Why the lists have no numbers yet. */
  countNote?: string
  typed: string
  confirmed: boolean
  busy: boolean
  closed: boolean
  error?: string
  setTyped: (typed: string) => void
  close: () => void
}

interface Progress { userId: string | null, typed: string, stage: 'idle' | 'sending' | 'failed' | 'closed', error?: string }

const fresh = (userId: string | null): Progress => ({ userId, typed: '', stage: 'idle' })

const useConsequences = (signedIn: boolean): Pick<Closing, 'goes' | 'stays' | 'countNote'> => {
  const counts = useQuery({ queryKey: ['closure'], queryFn: ({ signal }) => api('GET /account/closure', { signal }), enabled: signedIn, gcTime: 0, staleTime: 0 })
  const trouble = troubleOf(counts)
  const note = trouble ? closingWords('notCounted', { cause: trouble.hint }) : closingWords('counting')
  return { ...describeClosing(counts.data), countNote: signedIn && !counts.data ? note : undefined }
}

export const useClosing = (): Closing => {
  const user = useUser()
  const ending = useSessionEnding()
  const [progress, setProgress] = useState(fresh(user?.id ?? null))
  if (user && user.id !== progress.userId) {
    setProgress(fresh(user.id))
  }
  const { userId, typed, stage, error } = progress
  const advance = (change: Partial<Progress>): void =>
    setProgress((now) => now.userId === userId && now.stage !== 'closed' ? { ...now, ...change } : now)

  // The news may come by the socket or by any other call, before the reply or long after a lost one.
  const heard = stage !== 'idle' && ending === 'account_closed'
  if (heard && stage !== 'closed') {
    advance({ stage: 'closed' })
  }
  const closed = stage === 'closed'
  useLayoutEffect(() => {
    // This screen is the confirmation, so the shell's own notice is not wanted.
    if (closed && ending) {
      leaveSession()
    }
  }, [closed, ending])

  const close = async (): Promise<void> => {
    advance({ stage: 'sending', error: undefined })
    const outcome = await requestClosing()
    advance(outcome.closed ? { stage: 'closed' } : { stage: 'failed', error: outcome.message })
    if (outcome.closed && currentUserId() === userId) {
      leaveSession('account_closed')
      // Only the server can remove a browser's cookie.
      void checkSession()
    }
  }

  const confirmed = confirms(typed)
  return {
    ...useConsequences(user !== null),
    email: user?.email ?? null,
    typed,
    confirmed,
    busy: stage === 'sending',
    closed,
    error,
    setTyped: (text) => advance({ typed: text }),
    close: () => void (confirmed && stage !== 'sending' && close()),
  }
}

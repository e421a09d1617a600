import { useState } from 'react'
import { formatWait } from '@latchkey/contract/lang/format'
import { SIGN_IN } from '@latchkey/contract/limits'
import { api } from '../api/api'
import { toApiError, type ApiError } from '../api/ApiError'
import { useSite } from '../api/useSite'
import { signInWords } from '../lang/signIn'
import { platform } from '../platform'
import { enterSession } from './session'
import { useCountdown } from './useCountdown'

export interface SignInOptions {
  /** Makes no account for an unknown email, and says that there is none. */
  existingOnly?: boolean
  onSignedIn?: () => void
}

/** All that a sign-in form draws and can do. */
export interface SignInFlow {
  step: 'email' | 'code'
  email: string
  code: string
  busy: boolean
  locked: boolean
  error?: string
  /** Where to look for the code. */
  instruction: string
  outboxHint?: string
  resendLabel: string
  canResend: boolean
  /** Set when a full code could not be checked, and can be sent again as it is. */
  retry?: () => void
  setEmail: (email: string) => void
  /** Takes typing or a paste, and checks the code once it is whole. */
  setCode: (text: string) => void
  sendCode: () => void
  changeEmail: () => void
}

export const useSignIn = ({ existingOnly, onSignedIn }: SignInOptions = {}): SignInFlow => {
  const [step, setStep] = useState<SignInFlow['step']>('email')
  const [email, setEmail] = useState('')
  const [code, setCode] = useState('')
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<ApiError>()
  const [resendWait, startResendWait] = useCountdown()
  const [lockWait, startLockWait] = useCountdown()
  const site = useSite()

  const attempt = (work: () => Promise<void>, onRefused: (error: ApiError) => void): void => {
    setBusy(true)
    setFailure(undefined)
    work().catch((thrown: unknown) => {
      const error = toApiError(thrown)
      if (error.code === 'locked') {
        setCode('')
        startLockWait(error.retryAfterSeconds ?? 0)
      } else {
        onRefused(error)
      }
    }).finally(() => setBusy(false))
  }

  const awaitCode = (seconds: number): void => {
    setStep('code')
    setCode('')
    startResendWait(seconds)
  }

  const sendCode = (): void => attempt(async () => {
    await api('POST /auth/code', { body: { email } })
    if (step === 'code') {
      platform.notify(signInWords('resent'), 'success')
    }
    awaitCode(SIGN_IN.resendSeconds)
  }, (error) => error.code === 'code_just_sent' ? awaitCode(error.retryAfterSeconds ?? 0) : setFailure(error))

  const verify = (whole: string): void => attempt(async () => {
    await enterSession(await api('POST /auth/verify', { body: { email, code: whole, existingOnly, cookie: !platform.vault } }))
    onSignedIn?.()
  }, (error) => {
    setFailure(error)
    if (!error.passing) {
      setCode('')
    }
    if (error.code === 'no_account') {
      setStep('email')
    }
  })

  const clear = (): void => {
    setFailure(undefined)
    startLockWait(0)
  }

  return {
    step,
    email,
    code,
    busy,
    locked: lockWait > 0,
    error: lockWait > 0 ? signInWords('locked', { wait: formatWait(lockWait) }) : failure && (failure.fields.email ?? failure.message),
    instruction: signInWords('sentTo', { email: email.trim(), minutes: SIGN_IN.codeMinutes }),
    outboxHint: site?.mailToOutbox ? signInWords('outbox') : undefined,
    resendLabel: resendWait > 0 && lockWait === 0 ? signInWords('resendIn', { seconds: resendWait }) : signInWords('resend'),
    canResend: resendWait === 0 && lockWait === 0 && !busy,
    retry: failure?.passing && code.length === SIGN_IN.codeLength ? () => verify(code) : undefined,
    setEmail: (text) => {
      setEmail(text)
      clear()
    },
    setCode: (text) => {
      const digits = text.replace(/\D/g, '').slice(0, SIGN_IN.codeLength)
      if (!busy && lockWait === 0 && digits !== code) {
        setCode(digits)
        if (digits.length === SIGN_IN.codeLength) {
          verify(digits)
        }
      }
    },
    sendCode,
    changeEmail: () => {
      setStep('email')
      clear()
    },
  }
}

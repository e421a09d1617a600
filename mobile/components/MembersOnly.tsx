import { useNavigation } from '@react-navigation/native'
import { Fragment, type ReactElement, type ReactNode } from 'react'
import { common } from '@latchkey/client/lang/common'
import { useUser } from '@latchkey/client/session/session'
import { requireSignIn } from '@latchkey/client/session/signInGate'
import { Button } from './Button'
import type { GlyphName } from './Glyph'
import { Notice } from './Notice'
import { ScrollScreen } from './ScrollScreen'

interface MembersOnlyProps {
  /** What a guest is told, above the button to sign in. */
  icon: GlyphName
  title: string
  hint?: string
  children: ReactNode
}

/** Draws its children only for someone who is signed in and not suspended. */
export const MembersOnly = ({ children, ...forGuests }: MembersOnlyProps): ReactElement => {
  const user = useUser()
  const navigation = useNavigation()
  if (user?.status === 'active') {
    return <Fragment key={user.id}>{children}</Fragment>
  }
  return (
    <ScrollScreen>
      {user ? (
        <Notice icon="cancel" title={common('suspendedTitle')} hint={common('suspendedHint')}>
          <Button onPress={() => navigation.navigate('Tabs', { screen: 'Account' }, { pop: true })}>{common('account')}</Button>
        </Notice>
      ) : <Notice {...forGuests}><Button onPress={requireSignIn}>{common('signIn')}</Button></Notice>}
    </ScrollScreen>
  )
}

import Alert from '@mui/material/Alert'
import AlertTitle from '@mui/material/AlertTitle'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { useAccountLists } from '@latchkey/client/account/lists'
import { PREFERENCES } from '@latchkey/client/account/useProfile'
import { useSignOut } from '@latchkey/client/account/useSignOut'
import { accountWords } from '@latchkey/client/account/words'
import { common } from '@latchkey/client/lang/common'
import { useUser } from '@latchkey/client/session/session'
import type { User } from '@latchkey/contract/schemas/users'
import { ConfirmDialog } from '@latchkey/web-ui/ConfirmDialog'
import { DownloadButton } from '@/components/account/DownloadButton'
import { ListPanel } from '@/components/account/ListPanel'
import { Panel } from '@/components/account/Panel'
import { NameField, PreferenceSwitch } from '@/components/account/ProfileFields'
import { Page } from '@/components/Page'

const MemberPanels = ({ user }: { user: User }): ReactElement => (
  <>
    <Panel title={accountWords('notifications')}>{PREFERENCES.map((name) => <PreferenceSwitch key={name} user={user} name={name} />)}</Panel>
    {useAccountLists().map((list) => <ListPanel key={list.title} list={list} />)}
  </>
)

const Suspension = ({ reason }: { reason?: string }): ReactElement => (
  <Alert severity="warning" sx={{ mb: 2, fontSize: '1rem' }}>
    <AlertTitle sx={{ fontWeight: 700 }}>{common('suspendedTitle')}</AlertTitle>
    {reason && <Typography sx={{ mb: 1, whiteSpace: 'pre-line' }}>{accountWords('suspendedBecause', { reason })}</Typography>}
    {accountWords('suspendedMeans')}
  </Alert>
)

const AccountPage = (): ReactElement | null => {
  const user = useUser()
  const signOut = useSignOut()
  const active = user?.status === 'active'
  return user && (
    <Page title={common('account')} action={<Button variant="outlined" onClick={signOut.press}>{common('signOut')}</Button>}>
      {signOut.question && <ConfirmDialog {...signOut.question} />}
      {!active && <Suspension reason={user.suspensionReason} />}
      <Panel title={accountWords('profile')}>
        {active && <NameField user={user} />}
        <div>
          <Typography sx={{ fontWeight: 600 }}>{accountWords('email')}</Typography>
          <Typography>{user.email}</Typography>
          <Typography variant="body2" color="textSecondary">{accountWords('emailHint')}</Typography>
        </div>
      </Panel>
      {active && <MemberPanels user={user} />}
      <Panel title={accountWords('yourData')}>
        <DownloadButton />
      </Panel>
      <Panel title={accountWords('leaving')}>
        <Typography color="textSecondary">{accountWords('closeHint')}</Typography>
        <Button component={Link} to="/close-account" variant="outlined" color="error" sx={{ justifySelf: 'start' }}>{accountWords('closeAccount')}</Button>
      </Panel>
    </Page>
  )
}

export default AccountPage

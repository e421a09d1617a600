import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { describeClosing } from '@latchkey/client/account/describeClosing'
import { useSite } from '@latchkey/client/api/useSite'
import { SIGN_IN } from '@latchkey/contract/limits'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { RETENTION } from '@latchkey/contract/rules/retention'
import { Bullets } from '@/components/account/Bullets'
import { Panel } from '@/components/account/Panel'
import { Page } from '@/components/Page'
import { privacyWords } from '@/lang/privacy'

const say = (key: Parameters<typeof privacyWords>[0]): string => privacyWords(key, { ...RETENTION, ...SIGN_IN, product: PRODUCT_NAME })

const SECTIONS = [
  { title: say('held'), lines: (['heldGuest', 'heldAccount', 'heldMessages', 'heldListings', 'heldDevices', 'heldNetwork', 'heldWhy'] as const).map(say) },
  { title: say('seen'), lines: (['seenName', 'seenAddress', 'seenModerators', 'seenBlocks', 'seenOthers'] as const).map(say) },
  { title: say('device'), lines: [say('deviceCookie'), say('deviceStore')] },
  { title: say('kept'), lines: (['keptAccount', 'keptCode', 'keptMail', 'keptPhoto', 'keptMark'] as const).map(say) },
  { title: say('closing'), lines: [say('closingErased'), ...describeClosing().stays, say('closingBackups')] },
]

const Operator = (): ReactElement | undefined => {
  const operator = useSite()?.operator
  return operator === undefined ? undefined : <Typography>{privacyWords('operator', { operator })}</Typography>
}

const PrivacyPage = (): ReactElement => (
  <Page title={say('title')}>
    <Typography sx={{ mb: 2.5 }}>{say('intro')}</Typography>
    {SECTIONS.map(({ title, lines }) => <Panel key={title} title={title}><Bullets lines={lines} /></Panel>)}
    <Panel title={say('rights')}>
      <Bullets lines={[say('rightsOwn'), say('rightsMore')]} />
      <Operator />
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1.5 }}>
        <Button component={Link} to="/account" variant="outlined">{say('toAccount')}</Button>
        <Button component={Link} to="/close-account" variant="outlined">{say('toClose')}</Button>
      </Box>
    </Panel>
  </Page>
)

export default PrivacyPage

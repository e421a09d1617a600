import Link from '@mui/material/Link'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { CREDITS } from '@latchkey/client/account/credits'
import { accountWords } from '@latchkey/client/account/words'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { Panel } from '@/components/account/Panel'
import { Page } from '@/components/Page'

const CreditsPage = (): ReactElement => (
  <Page title={accountWords('credits')}>
    <Typography sx={{ mb: 2.5 }}>{accountWords('creditsIntro', { product: PRODUCT_NAME })}</Typography>
    {CREDITS.map(({ source, use, licence, notice, url }) => (
      <Panel key={source} title={source}>
        <div>
          <Typography>{use}</Typography>
          <Typography color="textSecondary">{notice}</Typography>
          <Typography color="textSecondary">{accountWords('licence', { licence })}</Typography>
        </div>
        <Link href={url} rel="noreferrer" aria-label={accountWords('learnMoreOf', { source })} sx={{ display: 'flex', alignItems: 'center', justifySelf: 'start', minHeight: TOUCH_TARGET, my: -1.25 }}>
          {accountWords('learnMore')}
        </Link>
      </Panel>
    ))}
  </Page>
)

export default CreditsPage

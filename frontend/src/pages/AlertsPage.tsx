import NotificationsNone from '@mui/icons-material/NotificationsNone'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { useAlerts } from '@latchkey/client/alerts/useAlerts'
import { alertWords, describeCount } from '@latchkey/client/alerts/words'
import { common } from '@latchkey/client/lang/common'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { Notice } from '@latchkey/web-ui/Notice'
import { AlertCard } from '@/components/alerts/AlertCard'
import { Page } from '@/components/Page'

const AlertsPage = (): ReactElement => {
  const query = useAlerts()
  return (
    <Page title={common('alerts')} action={query.data?.length ? <Typography color="textSecondary">{describeCount(query.data)}</Typography> : undefined}>
      <Loadable query={query}>
        {(alerts) => alerts.length === 0 ? (
          <Notice icon={<NotificationsNone />} title={alertWords('emptyTitle')} hint={alertWords('empty')}>
            <Button component={Link} to="/" variant="contained">{common('searchHomes')}</Button>
          </Notice>
        ) : (
          <Box component="ul" sx={{ display: 'flex', flexDirection: 'column', gap: 2, m: 0, p: 0, listStyle: 'none' }}>
            {alerts.map((alert) => <AlertCard key={alert.id} alert={alert} />)}
          </Box>
        )}
      </Loadable>
    </Page>
  )
}

export default AlertsPage

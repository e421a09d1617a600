import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import CardActionArea from '@mui/material/CardActionArea'
import Paper from '@mui/material/Paper'
import Switch from '@mui/material/Switch'
import Typography from '@mui/material/Typography'
import { useState, type ReactElement } from 'react'
import { Link } from 'react-router'
import { useAlertSwitch } from '@latchkey/client/alerts/useAlerts'
import { ALERT_ACTIONS, alertWords, describeSchedule, type AlertAction } from '@latchkey/client/alerts/words'
import { describeSearch } from '@latchkey/contract/lang/describeSearch'
import { searchPath } from '@latchkey/contract/rules/searchPath'
import type { Alert } from '@latchkey/contract/schemas/alerts'
import { COLOURS, TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { ACTION_DIALOGS } from './actionDialogs'

export const AlertCard = ({ alert }: { alert: Alert }): ReactElement => {
  const [active, setActive] = useAlertSwitch(alert)
  const [action, setAction] = useState<AlertAction>()
  const ActionDialog = action && ACTION_DIALOGS[action]
  const { name } = alert
  return (
    <Paper component="li" variant="outlined">
      <Box sx={{ display: 'flex', alignItems: 'flex-start' }}>
        <CardActionArea component={Link} to={searchPath(alert)} sx={{ display: 'grid', justifyContent: 'stretch', gap: 0.5, minWidth: 0, p: 2, overflowWrap: 'anywhere' }}>
          <Typography variant="h3" component="h2" sx={{ color: COLOURS.link }}>{name}</Typography>
          <Typography>{describeSearch(alert)}</Typography>
          <Typography variant="body2" color="textSecondary">{describeSchedule({ ...alert, active })}</Typography>
        </CardActionArea>
        <Switch
          checked={active}
          onChange={(_event, on) => setActive(on)}
          slotProps={{ input: { 'role': 'switch', 'aria-label': alertWords('toggle', { name }) } }}
          sx={{ 'm': 0.5, 'width': 64, 'height': TOUCH_TARGET, 'p': '15px', '& .MuiSwitch-switchBase': { p: '12px' } }}
        />
      </Box>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1, px: 1, borderTop: 1, borderColor: 'divider' }}>
        {ALERT_ACTIONS.map((each) => (
          <Button key={each} color={each === 'delete' ? 'error' : 'primary'} aria-label={alertWords('actionOn', { action: alertWords(each), name })} onClick={() => setAction(each)}>{alertWords(each)}</Button>
        ))}
      </Box>
      {ActionDialog && <ActionDialog alert={alert} onClose={() => setAction(undefined)} />}
    </Paper>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { useAlertSwitch } from '@latchkey/client/alerts/useAlerts'
import { ALERT_ACTIONS, alertWords, describeSchedule, type AlertAction } from '@latchkey/client/alerts/words'
import { describeSearch } from '@latchkey/contract/lang/describeSearch'
import { searchParamsOf } from '@latchkey/contract/rules/searchPath'
import type { Alert } from '@latchkey/contract/schemas/alerts'
import { Button } from '@/components/Button'
import { Switch } from '@/components/Switch'
import { GUTTER, RADIUS, useColours } from '@/theme'
import { ACTION_SHEETS } from './actionSheets'

export const AlertCard = ({ alert }: { alert: Alert }): ReactElement => {
  const navigation = useNavigation()
  const colours = useColours()
  const [active, setActive] = useAlertSwitch(alert)
  const [action, setAction] = useState<AlertAction>()
  const ActionSheet = action && ACTION_SHEETS[action]
  const { name } = alert
  return (
    <View style={[styles.card, { backgroundColor: colours.surface, borderColor: colours.outlineVariant }]}>
      <View style={styles.top}>
        <TouchableRipple role="button" style={styles.fill} onPress={() => navigation.navigate('Results', searchParamsOf(alert))}>
          <View style={styles.words}>
            <Text style={styles.name}>{name}</Text>
            <Text variant="bodyLarge" style={styles.criteria}>{describeSearch(alert)}</Text>
            <Text variant="bodyMedium" style={{ color: colours.onSurfaceVariant }}>{describeSchedule({ ...alert, active })}</Text>
          </View>
        </TouchableRipple>
        <View style={styles.toggle}><Switch label={alertWords('toggle', { name })} on={active} onChange={setActive} /></View>
      </View>
      <View style={[styles.actions, { borderColor: colours.outlineVariant }]}>
        {ALERT_ACTIONS.map((each) => (
          <Button key={each} compact mode="text" danger={each === 'delete'} aria-label={alertWords('actionOn', { action: alertWords(each), name })} onPress={() => setAction(each)}>{alertWords(each)}</Button>
        ))}
      </View>
      {ActionSheet && <ActionSheet alert={alert} onClose={() => setAction(undefined)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  words: { gap: 4, padding: GUTTER },
  name: { fontSize: 17, fontWeight: '700' },
  criteria: { letterSpacing: 0 },
  toggle: { paddingTop: 4, paddingRight: GUTTER },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingHorizontal: 4, borderTopWidth: 1 },
})

import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, type ReactElement } from 'react'
import { Text } from 'react-native-paper'
import { useAlerts } from '@latchkey/client/alerts/useAlerts'
import { alertWords, describeCount } from '@latchkey/client/alerts/words'
import { common } from '@latchkey/client/lang/common'
import { AlertCard } from '@/components/alerts/AlertCard'
import { Button } from '@/components/Button'
import { Loadable } from '@/components/Loadable'
import { MembersOnly } from '@/components/MembersOnly'
import { Notice } from '@/components/Notice'
import { ScrollScreen } from '@/components/ScrollScreen'
import { useColours } from '@/theme'

const EMPTY = { icon: 'bell-outline', title: alertWords('emptyTitle'), hint: alertWords('empty') } as const

const SavedAlerts = (): ReactElement => {
  const navigation = useNavigation()
  const colours = useColours()
  const query = useAlerts()
  const { refetch } = query
  // A tab stays mounted, so this is how it learns of an alert turned off from an email.
  useFocusEffect(useCallback(() => void refetch(), [refetch]))
  return (
    <Loadable query={query}>
      {(alerts) => (
        <ScrollScreen>
          {alerts.length === 0
            ? <Notice {...EMPTY}><Button onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}>{common('searchHomes')}</Button></Notice>
            : <Text variant="bodyMedium" style={{ color: colours.onSurfaceVariant }}>{describeCount(alerts)}</Text>}
          {alerts.map((alert) => <AlertCard key={alert.id} alert={alert} />)}
        </ScrollScreen>
      )}
    </Loadable>
  )
}

export const AlertsScreen = (): ReactElement => <MembersOnly {...EMPTY}><SavedAlerts /></MembersOnly>

import DateTimePicker from '@react-native-community/datetimepicker'
import { format, parseISO } from 'date-fns'
import { useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { formatDate } from '@latchkey/contract/lang/format'
import { Button } from '@/components/Button'
import { RoundButton } from '@/components/RoundButton'
import { dayPickerWords } from '@/lang/dayPicker'

/** Days are `YYYY-MM-DD`, and an empty one is no day. */
export interface DayPickerProps { label: string, value: string, earliest: string, onChange: (day: string) => void }

/** The system's own calendar: a dialog on Android, and in place on iOS. */
export const DayPicker = ({ label, value, earliest, onChange }: DayPickerProps): ReactElement => {
  const [open, setOpen] = useState(false)
  const shown = value ? formatDate(value) : dayPickerWords('choose')
  const pick = (_event: unknown, date: Date): void => {
    setOpen(false)
    onChange(format(date, 'yyyy-MM-dd'))
  }
  return (
    <>
      <View style={styles.row}>
        <Button mode="outlined" icon="calendar" aria-label={`${label}, ${shown}`} style={styles.fill} onPress={() => setOpen(!open)}>{shown}</Button>
        {value !== '' && <RoundButton icon="close" label={dayPickerWords('clear')} onPress={() => onChange('')} />}
      </View>
      {open && (
        <DateTimePicker
          value={parseISO(value || earliest)}
          minimumDate={parseISO(earliest)}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 8 }, fill: { flex: 1 } })

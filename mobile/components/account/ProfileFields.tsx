import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useNameForm, usePreference, type PreferenceName } from '@latchkey/client/account/useProfile'
import { accountWords } from '@latchkey/client/account/words'
import { LIMITS } from '@latchkey/contract/limits'
import type { User } from '@latchkey/contract/schemas/users'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { Field } from '@/components/Field'
import { Switch } from '@/components/Switch'
import { TOUCH_TARGET } from '@/theme'
import { Hint } from './Panel'

export const NameField = ({ user }: { user: User }): ReactElement => {
  const form = useNameForm(user)
  return (
    <>
      <Field
        label={accountWords('name')}
        hint={accountWords('nameHint')}
        error={form.error}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={LIMITS.displayName}
        value={form.name}
        onChangeText={form.setName}
        onSubmitEditing={form.save}
      />
      {form.changed && <Button loading={form.busy} onPress={form.save}>{accountWords('saveName')}</Button>}
    </>
  )
}

export const PreferenceSwitch = ({ user, name }: { user: User, name: PreferenceName }): ReactElement => {
  const { label, hint, on, error, set } = usePreference(user, name)
  // The whole row takes a thumb.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => set(!on)} style={styles.row}>
      <View style={styles.words}>
        <Text variant="titleMedium">{label}</Text>
        {error ? <ErrorText>{error}</ErrorText> : <Hint>{hint}</Hint>}
      </View>
      <Switch label={label} on={on} onChange={set} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
})

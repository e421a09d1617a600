import { useRef, type ComponentProps, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { choicesFor, PET_CHOICES, questionLabel } from '@latchkey/client/messaging/enquiryDraft'
import { useEnquiry, type EnquiryField } from '@latchkey/client/messaging/useEnquiry'
import { enquiryWords as words } from '@latchkey/client/messaging/words'
import { ukToday } from '@latchkey/contract/lang/format'
import { answerField } from '@latchkey/contract/rules/answers'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { AboveKeyboard } from '@/components/AboveKeyboard'
import { Button } from '@/components/Button'
import { ChoiceField } from '@/components/ChoiceField'
import { ErrorText } from '@/components/ErrorText'
import { Field } from '@/components/Field'
import { Heading } from '@/components/Heading'
import { DayPicker } from '@/platform/DayPicker'
import { COLUMN, GUTTER, useColours } from '@/theme'
import { FootBar } from './FootBar'
import { HomeLink } from './HomeLink'

const TextAnswer = ({ onChange, ...field }: EnquiryField & Omit<ComponentProps<typeof Field>, 'onChange'>): ReactElement => <Field {...field} onChangeText={onChange} />

const DayAnswer = ({ label, error, ...day }: EnquiryField & { label: string }): ReactElement => (
  <View style={styles.field}>
    <Text aria-hidden variant="titleSmall">{label}</Text>
    <DayPicker label={label} earliest={ukToday()} {...day} />
    {error && <ErrorText>{error}</ErrorText>}
  </View>
)

/** Send stays in view, since most enquiries need no typing. */
export const EnquiryForm = ({ listing }: { listing: Listing }): ReactElement => {
  const colours = useColours()
  const { field, send, sending, failure } = useEnquiry(listing)
  const scroller = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const places = useRef(new Map<string, View | null>())

  const place = (name: string, draw: (field: EnquiryField) => ReactElement): ReactElement =>
    <View key={name} collapsable={false} ref={(view) => void places.current.set(name, view)}>{draw(field(name))}</View>
  const submit = (): void => {
    const faults = send()
    const [, first] = [...places.current].find(([name]) => name in faults) ?? []
    if (content.current) {
      first?.measureLayout(content.current, (_left, top) => scroller.current?.scrollTo({ y: top - GUTTER }))
    }
  }

  return (
    <AboveKeyboard>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false} style={styles.content}>
          <HomeLink listing={listing} />
          <Text variant="bodyMedium" style={{ color: colours.onSurfaceVariant }}>{words('promise')}</Text>
          {place('body', (given) => <TextAnswer label={words('message', { name: listing.owner.displayName })} multiline numberOfLines={4} {...given} />)}
          {place('displayName', (given) => <TextAnswer label={words('name')} hint={words('nameHint')} autoComplete="name" autoCapitalize="words" {...given} />)}
          {listing.questions.length > 0 && <Heading>{words('questions')}</Heading>}
          {listing.questions.map((question) => place(answerField(question.id), (given) => question.kind === 'text'
            ? <TextAnswer label={questionLabel(question)} multiline numberOfLines={2} {...given} />
            : <ChoiceField label={questionLabel(question)} choices={choicesFor(question)} optional={!question.required} {...given} />))}
          <Heading>{words('aboutYou')}</Heading>
          {place('moveIn', (given) => <DayAnswer label={words('moveIn')} {...given} />)}
          {place('householdSize', (given) => <TextAnswer label={words('household')} inputMode="numeric" {...given} />)}
          <ChoiceField label={words('pets')} choices={PET_CHOICES} optional {...field('pets')} />
        </View>
      </ScrollView>
      <FootBar>
        {failure && <ErrorText>{failure}</ErrorText>}
        <Button loading={sending} onPress={submit}>{words('send')}</Button>
      </FootBar>
    </AboveKeyboard>
  )
}

const styles = StyleSheet.create({ content: { ...COLUMN, gap: GUTTER, padding: GUTTER }, field: { gap: 6 } })

import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { choicesFor, PET_CHOICES, questionLabel } from '@latchkey/client/messaging/enquiryDraft'
import { useEnquiry, type EnquiryField } from '@latchkey/client/messaging/useEnquiry'
import { enquiryWords as words } from '@latchkey/client/messaging/words'
import { ukToday } from '@latchkey/contract/lang/format'
import { answerField } from '@latchkey/contract/rules/answers'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { Field } from '@/components/Field'
import { Heading } from '@/components/Heading'
import { ScrollScreen } from '@/components/ScrollScreen'
import { DayPicker } from '@/platform/DayPicker'
import { useColours } from '@/theme'
import { ChoiceField } from './ChoiceField'
import { HomeLink } from './HomeLink'

const TextAnswer = ({ onChange, ...field }: EnquiryField & Omit<ComponentProps<typeof Field>, 'onChange'>): ReactElement => <Field {...field} onChangeText={onChange} />

export const EnquiryForm = ({ listing }: { listing: Listing }): ReactElement => {
  const colours = useColours()
  const { field, send, sending, failure } = useEnquiry(listing)
  const { error: moveInFault, ...moveIn } = field('moveIn')
  return (
    <ScrollScreen>
      <HomeLink listing={listing} />
      <TextAnswer label={words('message', { name: listing.owner.displayName })} multiline numberOfLines={4} {...field('body')} />
      <TextAnswer label={words('name')} hint={words('nameHint')} autoComplete="name" autoCapitalize="words" {...field('displayName')} />
      {listing.questions.length > 0 && <Heading>{words('questions')}</Heading>}
      {listing.questions.map((question) => question.kind === 'text'
        ? <TextAnswer key={question.id} label={questionLabel(question)} multiline numberOfLines={2} {...field(answerField(question.id))} />
        : <ChoiceField key={question.id} label={questionLabel(question)} choices={choicesFor(question)} {...field(answerField(question.id))} />)}
      <Heading>{words('aboutYou')}</Heading>
      <View style={styles.field}>
        <Text aria-hidden variant="titleSmall">{words('moveIn')}</Text>
        <DayPicker label={words('moveIn')} earliest={ukToday()} {...moveIn} />
        {moveInFault && <ErrorText>{moveInFault}</ErrorText>}
      </View>
      <TextAnswer label={words('household')} inputMode="numeric" {...field('householdSize')} />
      <ChoiceField label={words('pets')} choices={PET_CHOICES} {...field('pets')} />
      {failure && <ErrorText>{failure}</ErrorText>}
      <Button loading={sending} onPress={send}>{words('send')}</Button>
      <Text variant="bodyMedium" style={[styles.promise, { color: colours.onSurfaceVariant }]}>{words('promise')}</Text>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({ field: { gap: 6 }, promise: { textAlign: 'center' } })

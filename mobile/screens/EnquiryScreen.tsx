import { useEffect, type ReactElement } from 'react'
import { useHome } from '@latchkey/client/homes/useHome'
import { common } from '@latchkey/client/lang/common'
import { enquiryStepOf } from '@latchkey/client/messaging/enquiryStep'
import { enquiryWords } from '@latchkey/client/messaging/words'
import { Button } from '@/components/Button'
import { Loadable } from '@/components/Loadable'
import { MembersOnly } from '@/components/MembersOnly'
import { EnquiryForm } from '@/components/messaging/EnquiryForm'
import { Notice } from '@/components/Notice'
import type { ScreenProps } from '@/navigation/routes'

export const EnquiryScreen = ({ route, navigation }: ScreenProps<'Enquiry'>): ReactElement => {
  const home = useHome(route.params.id)
  const next = enquiryStepOf(home.data ?? null)
  const conversationId = next.step === 'conversation' && next.id
  useEffect(() => {
    if (conversationId) {
      navigation.replace('Conversation', { id: conversationId })
    }
  }, [conversationId, navigation])

  return (
    <MembersOnly icon="message-outline" title={enquiryWords('signIn')} hint={enquiryWords('promise')}>
      <Loadable query={home}>
        {() => next.step === 'refused'
          ? <Notice icon="home-remove-outline" title={next.reason}><Button onPress={navigation.goBack}>{common('back')}</Button></Notice>
          : next.step === 'form' && <EnquiryForm listing={next.listing} />}
      </Loadable>
    </MembersOnly>
  )
}

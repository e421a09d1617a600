import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import GlobalStyles from '@mui/material/GlobalStyles'
import Typography from '@mui/material/Typography'
import { lazy, Suspense, useEffect, useRef, useState, type ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { openEditor, type Editor } from '@latchkey/client/listings/editor'
import { deskWords, formWords } from '@latchkey/client/listings/words'
import { useUser } from '@latchkey/client/session/session'
import { ADVERTISERS } from '@latchkey/contract/choices'
import { advertiserLabel } from '@latchkey/contract/lang/labels'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { ConfirmDialog } from '@latchkey/web-ui/ConfirmDialog'
import { ActionBar } from './ActionBar'
import { ClashDialog } from './ClashDialog'
import { Choice, PublicEntry } from './fields'
import { HomeSection } from './HomeSection'
import { MaterialSection } from './MaterialSection'
import { MoneySection } from './MoneySection'
import { PhotosSection } from './PhotosSection'
import { QuestionsSection } from './QuestionsSection'
import { Row, Section } from './Section'
import { useListingForm } from './useListingForm'
import { WhereSection } from './WhereSection'

const PreviewDialog = lazy(() => import('./PreviewDialog'))

/** Keeps a focused field clear of the header and the action bar. */
const CLEAR_OF_BARS = <GlobalStyles styles={{ html: { scrollPaddingBlock: '6rem 9rem' } }} />

const AboutYou = (): ReactElement => {
  const named = useUser()?.displayName
  return (
    <Section title={formWords('you')}>
      <Row>
        {!named && <PublicEntry name="displayName" label={formWords('name')} hint={formWords('nameHint')} autoComplete="name" />}
        <Choice name="advertiser" label={formWords('advertiser')} choices={ADVERTISERS} labelOf={advertiserLabel} />
      </Row>
    </Section>
  )
}

const RestoredNotice = ({ onDiscard }: { onDiscard: () => void }): ReactElement => {
  const [asking, setAsking] = useState(false)
  return (
    <Alert role="status" severity="info" sx={{ alignItems: 'center' }} action={<Button color="inherit" onClick={() => setAsking(true)}>{formWords('discard')}</Button>}>
      {formWords('restored')}
      {asking && (
        <ConfirmDialog danger title={formWords('discardTitle')} confirmLabel={formWords('discard')} onConfirm={onDiscard} onCancel={() => setAsking(false)}>
          {formWords('discardBody')}
        </ConfirmDialog>
      )}
    </Alert>
  )
}

const Fields = ({ editor, onDiscard }: { editor: Editor, onDiscard: () => void }): ReactElement => {
  const state = useListingForm(editor)
  const listing = editor.listing()
  const { submitCount } = state.form.formState
  const element = useRef<HTMLFormElement>(null)
  useEffect(() => {
    const fault = element.current?.querySelector<HTMLElement>(':is(input, textarea, select)[aria-invalid=true], [aria-invalid=true] [role=spinbutton], [data-fault]')
    if (submitCount > 0) {
      fault?.focus()
    }
  }, [submitCount])

  return (
    <FormProvider {...state.form}>
      {CLEAR_OF_BARS}
      <Box component="form" ref={element} noValidate onSubmit={(event) => event.preventDefault()} sx={{ display: 'flex', flexDirection: 'column', gap: 2 }}>
        {!listing && <Typography color="textSecondary" sx={{ mt: -1 }}>{formWords('intro')}</Typography>}
        {listing?.status === 'hidden' && <Alert severity="error">{deskWords('hiddenNote')}</Alert>}
        {editor.restored && <RestoredNotice onDiscard={onDiscard} />}
        <WhereSection listing={listing} />
        <HomeSection />
        <MoneySection />
        <PhotosSection uploader={state.uploader} />
        <MaterialSection />
        <QuestionsSection />
        <AboutYou />
        <ActionBar state={state} isDraft={!listing || listing.status === 'draft'} />
      </Box>
      {state.clashes.length > 0 && <ClashDialog clashes={state.clashes} onSettle={state.settle} onClose={state.closeClashes} />}
      <Suspense>{state.preview && <PreviewDialog home={state.preview} onClose={state.closePreview} />}</Suspense>
    </FormProvider>
  )
}

/** The one form that creates a listing, or edits the one given. */
export const ListingForm = ({ listing }: { listing?: Listing }): ReactElement => {
  const [{ editor, starts }, setForm] = useState(() => ({ editor: openEditor(listing), starts: 0 }))
  const startAgain = (): void => {
    editor.discard()
    setForm({ editor: openEditor(editor.listing(), { blank: true }), starts: starts + 1 })
  }
  return <Fields key={starts} editor={editor} onDiscard={startAgain} />
}

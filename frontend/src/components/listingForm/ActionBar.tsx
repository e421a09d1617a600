import VisibilityOutlined from '@mui/icons-material/VisibilityOutlined'
import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import Button, { type ButtonProps } from '@mui/material/Button'
import type { ReactElement } from 'react'
import { useFormState } from 'react-hook-form'
import { formWords } from '@latchkey/client/listings/words'
import { COLOURS } from '@latchkey/web-ui/theme'
import type { Intent, ListingFormState } from './useListingForm'

/** The form's buttons, and why the last one pressed came to nothing. On a wide screen they stay in view. */
export const ActionBar = ({ state: { submit, intent, trouble }, isDraft }: { state: ListingFormState, isDraft: boolean }): ReactElement => {
  const { errors, isSubmitting } = useFormState()
  const fault = trouble ?? (Object.keys(errors).length > 0 && formWords('checkFields'))
  const doing = (wanted: Intent): ButtonProps => ({ loading: isSubmitting && intent === wanted, disabled: isSubmitting, onClick: () => void submit(wanted) })
  return (
    <Box sx={{ position: { md: 'sticky' }, bottom: 0, zIndex: 'speedDial', py: 1.5, borderTop: { md: `1px solid ${COLOURS.hairline}` }, bgcolor: COLOURS.page }}>
      {fault && <Alert severity="error" sx={{ mb: 1.5 }}>{fault}</Alert>}
      <Box sx={{ display: 'flex', flexDirection: { xs: 'column', sm: 'row' }, flexWrap: 'wrap', gap: 1 }}>
        <Button startIcon={<VisibilityOutlined />} sx={{ mr: { sm: 'auto' } }} {...doing('preview')}>{formWords('preview')}</Button>
        <Button variant={isDraft ? 'outlined' : 'contained'} {...doing('save')}>{formWords(isDraft ? 'saveDraft' : 'saveChanges')}</Button>
        {isDraft && <Button variant="contained" sx={{ px: 4 }} {...doing('publish')}>{formWords('publish')}</Button>}
      </Box>
    </Box>
  )
}

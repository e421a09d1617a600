import FormHelperText from '@mui/material/FormHelperText'
import type { ReactElement } from 'react'

/** The fault of a field that is not a text box. It takes the focus in the field's place. */
export const FieldFault = ({ message }: { message?: string }): ReactElement | null =>
  message ? <FormHelperText error data-fault tabIndex={-1} sx={{ outline: 0 }}>{message}</FormHelperText> : null

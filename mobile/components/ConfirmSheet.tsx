import type { ReactElement } from 'react'
import { Text } from 'react-native-paper'
import { messageOf } from '@latchkey/client/api/ApiError'
import type { Confirmation } from '@latchkey/client/confirmation'
import { common } from '@latchkey/client/lang/common'
import { Button } from './Button'
import { ErrorText } from './ErrorText'
import { Sheet } from './Sheet'

/** It is open for as long as it is drawn. */
export const ConfirmSheet = ({ title, children, confirmLabel, danger, busy, error, onConfirm, onCancel }: Confirmation): ReactElement => (
  <Sheet title={title} onClose={onCancel ?? onConfirm}>
    <Text variant="bodyLarge">{children}</Text>
    {Boolean(error) && <ErrorText>{messageOf(error)}</ErrorText>}
    <Button danger={danger} loading={busy} onPress={onConfirm}>{confirmLabel}</Button>
    {onCancel && <Button mode="outlined" onPress={onCancel}>{common('cancel')}</Button>}
  </Sheet>
)

/** A question before something that is hard to undo. The app draws it as a sheet, and the websites as a dialog. */
export interface Confirmation<Body = string> {
  title: string
  children: Body
  confirmLabel: string
  danger?: boolean
  busy?: boolean
  error?: unknown
  onConfirm: () => void
  /** With none, it only informs. */
  onCancel?: () => void
}

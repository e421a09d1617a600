// Loaded by the first toast, so that no first page pays for it.
import { createRoot } from 'react-dom/client'
import { toast, ToastContainer, type TypeOptions } from 'react-toastify'

createRoot(document.body.appendChild(document.createElement('div'))).render(<ToastContainer position="bottom-center" theme="dark" hideProgressBar />)

/** The same message is never shown twice at once. */
export const showToast = (message: string, type: TypeOptions): void => void toast(message, { type, toastId: message })

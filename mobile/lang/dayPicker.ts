import { defineWords } from '@latchkey/contract/lang/defineWords'

export const dayPickerWords = defineWords({ choose: 'Choose a date', clear: 'Clear the date' })

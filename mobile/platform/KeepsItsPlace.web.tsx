import { useIsFocused } from '@react-navigation/native'
import { Activity, type ReactNode } from 'react'

/** In a browser a covered screen has no size, so its list would measure every row as empty. Pausing its effects stops the measuring. */
export const KeepsItsPlace = ({ children }: { children: ReactNode }): ReactNode => <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>

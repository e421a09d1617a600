import type { ReactNode } from 'react'

/** Keeps a list where it was scrolled while another screen covers it. A phone does that by itself. */
export const KeepsItsPlace = ({ children }: { children: ReactNode }): ReactNode => children

import type { ReactElement } from 'react'
import { AuditTable } from '@/components/AuditTable'
import { Screen } from '@/components/Sections'
import { words } from '@/lang/words'

const AuditPage = (): ReactElement => <Screen title={words('audit')}><AuditTable /></Screen>

export default AuditPage

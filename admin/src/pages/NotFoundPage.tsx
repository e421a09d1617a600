import type { ReactElement } from 'react'
import { PageLink } from '@/components/Links'
import { Screen } from '@/components/Sections'
import { words } from '@/lang/words'

const NotFoundPage = (): ReactElement => <Screen title={words('noPage')}><PageLink to="/">{words('reports')}</PageLink></Screen>

export default NotFoundPage

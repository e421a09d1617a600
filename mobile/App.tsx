import { useEffect, useState, type ReactElement } from 'react'
import { startClient } from '@latchkey/client/startClient'
import { startHearts } from '@latchkey/client/shortlist/hearts'
import { Messaging } from '@/components/messaging/Messaging'
import { Providers } from '@/components/Providers'
import { RootNavigator } from '@/navigation/RootNavigator'
import { appPlatform } from '@/platform/appPlatform'
import { watchAppState } from '@/platform/appState'
import { watchBrowserPage } from '@/platform/browserPage'
import { watchConnection } from '@/platform/connection'

const start = async (): Promise<void> => {
  watchConnection()
  await startClient(appPlatform)
  watchAppState()
  watchBrowserPage()
  startHearts()
}

let started: Promise<void> | undefined

export const App = (): ReactElement | null => {
  const [ready, setReady] = useState(false)
  useEffect(() => void (started ??= start()).then(() => setReady(true)), [])
  return ready ? <Providers><RootNavigator /><Messaging /></Providers> : null
}

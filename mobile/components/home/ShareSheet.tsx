import { setStringAsync } from 'expo-clipboard'
import type { ReactElement } from 'react'
import { Share } from 'react-native'
import { Text } from 'react-native-paper'
import { copyAndTell, useShareLink } from '@latchkey/client/homes/copying'
import { shareWords } from '@latchkey/client/homes/words'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'

/** Shares only the link, since a contact's title may hold the address. */
export const ShareSheet = ({ id, onClose }: { id: string, onClose: () => void }): ReactElement => {
  const link = useShareLink(id)
  const copy = (): Promise<void> => copyAndTell(() => setStringAsync(link), shareWords('copied'))
  return (
    <Sheet title={shareWords('title')} onClose={onClose}>
      <Text variant="bodyLarge">{shareWords('hint')}</Text>
      <Button icon="link-variant" onPress={() => void copy().then(onClose)}>{shareWords('copy')}</Button>
      <Button mode="outlined" icon="share-variant-outline" onPress={() => void Share.share({ message: link }).catch(copy).then(onClose)}>{shareWords('send')}</Button>
    </Sheet>
  )
}

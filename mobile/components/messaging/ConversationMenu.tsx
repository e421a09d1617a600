import { useNavigation } from '@react-navigation/native'
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { conversationWords as words } from '@latchkey/client/messaging/words'
import { useBlock } from '@latchkey/client/safety/useBlocks'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { ReportSheet } from '@/components/ReportSheet'
import { RoundButton } from '@/components/RoundButton'
import { holdMenuKeys } from '@/platform/menuKeys'
import { GUTTER, RADIUS, useColours } from '@/theme'

type Showing = 'menu' | 'report' | 'block' | undefined

/** Names the screen, and puts Report and Block in its header. The menu is no sheet, since iOS cannot swap one modal for another. */
export const ConversationMenu = ({ conversation: { id, otherParty, blockedByMe, status } }: { conversation: Conversation }): ReactElement => {
  const colours = useColours()
  const navigation = useNavigation()
  const block = useBlock()
  const [showing, setShowing] = useState<Showing>()
  const close = (): void => setShowing(undefined)
  useEffect(() => showing === 'menu' ? holdMenuKeys(() => setShowing(undefined)) : undefined, [showing])
  useLayoutEffect(() => {
    navigation.setOptions({
      title: otherParty.displayName,
      headerRight: () => <RoundButton icon="dots-vertical" label={words('menu')} onPress={() => setShowing((was) => was ? undefined : 'menu')} />,
    })
    // The screen stays when its user is signed out, and must not keep the name.
    return () => navigation.setOptions({ title: words('title'), headerRight: undefined })
  }, [navigation, otherParty.displayName])

  const item = (action: 'report' | 'block'): ReactElement => (
    <TouchableRipple role="menuitem" onPress={() => setShowing(action)} style={styles.item}><Text variant="bodyLarge">{words(action)}</Text></TouchableRipple>
  )
  return (
    <>
      {showing === 'menu' && (
        <>
          <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
          <View role="menu" accessibilityViewIsModal onAccessibilityEscape={close} style={[styles.menu, { backgroundColor: colours.surface, borderColor: colours.outline }]}>
            {item('report')}
            {!blockedByMe && status === 'open' && item('block')}
          </View>
        </>
      )}
      <ReportSheet target={{ targetType: 'conversation', targetId: id }} open={showing === 'report'} onClose={close} />
      {showing === 'block' && (
        <ConfirmSheet danger title={words('blockTitle', { name: otherParty.displayName })} confirmLabel={words('blockConfirm')} busy={block.isPending} error={block.error} onConfirm={() => block.mutate(otherParty.id, { onSuccess: close })} onCancel={close}>
          {words('blockText')}
        </ConfirmSheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: 4, right: 8, maxWidth: '90%', overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)' },
  item: { paddingHorizontal: GUTTER, paddingVertical: 14 },
})

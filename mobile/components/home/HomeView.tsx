import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { describeHome, type MainAction } from '@latchkey/client/homes/describeHome'
import { homeWords } from '@latchkey/client/homes/words'
import { requireSignIn } from '@latchkey/client/session/signInGate'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { Button } from '@/components/Button'
import { Heart } from '@/components/Heart'
import { ReportSheet } from '@/components/ReportSheet'
import { RoundButton } from '@/components/RoundButton'
import { Skeleton } from '@/components/Skeleton'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'
import { COLUMN, GUTTER, useColours } from '@/theme'
import { Gallery, GALLERY_RATIO } from './Gallery'
import { HomeDetails } from './HomeDetails'
import { HomeSummary } from './HomeSummary'
import { ShareSheet } from './ShareSheet'

/** Stays in reach of a thumb. Listings are edited on the website, so an owner has no main action here. */
const ActionBar = ({ home, action, onShare }: { home: Listing, action?: MainAction, onShare: () => void }): ReactElement => {
  const navigation = useNavigation()
  const colours = useColours()
  const act = (): void => action?.kind === 'converse'
    ? navigation.navigate('Conversation', { id: action.conversationId }, { pop: true })
    : requireSignIn(() => navigation.navigate('Enquiry', { id: home.id }))
  return (
    <View style={[styles.bar, { borderColor: colours.outlineVariant, backgroundColor: colours.surface, paddingBottom: useSafeAreaInsets().bottom }]}>
      <View style={styles.actions}>
        {action && action.kind !== 'edit' && <Button style={styles.main} onPress={act}>{action.label}</Button>}
        {home.view !== 'owner' && (home.available || home.saved) && <Heart home={home} />}
        <RoundButton raised icon="share-variant-outline" label={homeWords('share')} onPress={onShare} />
      </View>
    </View>
  )
}

export const HomeView = ({ home, refetch }: { home: Listing, refetch: () => Promise<unknown> }): ReactElement => {
  const [sheet, setSheet] = useState<'share' | 'report'>()
  const isOwn = home.view === 'owner'
  const text = describeHome(home, isOwn)
  const close = (): void => setSheet(undefined)
  return (
    <>
      <ScrollView refreshControl={<RefreshControl {...usePullToRefresh(refetch)} />} contentContainerStyle={COLUMN}>
        <Gallery photos={home.photos} />
        <View style={styles.content}>
          <HomeSummary home={home} text={text} />
          <HomeDetails home={home} text={text} />
          {!isOwn && <Button compact mode="outlined" icon="flag-outline" onPress={() => requireSignIn(() => setSheet('report'))}>{homeWords('report')}</Button>}
        </View>
      </ScrollView>
      <ActionBar home={home} action={text.action} onShare={() => setSheet('share')} />
      {sheet === 'share' && <ShareSheet id={home.id} onClose={close} />}
      {sheet === 'report' && <ReportSheet open target={{ targetType: 'listing', targetId: home.id }} onClose={close} />}
    </>
  )
}

export const HomeViewSkeleton = (): ReactElement => (
  <>
    <Skeleton aspectRatio={GALLERY_RATIO} />
    {(['50%', '90%', '60%'] as const).map((width) => <Skeleton key={width} width={width} height={24} />)}
    <Skeleton height={120} />
  </>
)

const styles = StyleSheet.create({
  content: { gap: 28, padding: GUTTER, paddingBottom: 2 * GUTTER },
  bar: { borderTopWidth: 1 },
  actions: { ...COLUMN, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
  main: { flex: 1 },
})

import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, type ReactElement } from 'react'
import { common } from '@latchkey/client/lang/common'
import { shortlistWords } from '@latchkey/client/lang/shortlist'
import { useShortlist } from '@latchkey/client/shortlist/useShortlist'
import { Button } from '@/components/Button'
import { HomeCardSkeleton } from '@/components/HomeCard'
import { HomeList } from '@/components/HomeList'
import { Loadable } from '@/components/Loadable'
import { MembersOnly } from '@/components/MembersOnly'
import { Notice } from '@/components/Notice'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'

const EMPTY = { icon: 'heart-outline', title: shortlistWords('emptyTitle'), hint: shortlistWords('empty') } as const

const SavedHomes = (): ReactElement => {
  const navigation = useNavigation()
  const shortlist = useShortlist()
  const { refetch } = shortlist
  const pull = usePullToRefresh(refetch)
  // A tab stays mounted, so this is how it learns of a home saved on the website.
  useFocusEffect(useCallback(() => void refetch(), [refetch]))
  const empty = <Notice {...EMPTY}><Button onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}>{common('searchHomes')}</Button></Notice>
  return (
    <Loadable query={shortlist} skeleton={<HomeCardSkeleton />}>
      {(homes) => <HomeList homes={homes} paging={shortlist} ListEmptyComponent={empty} {...pull} />}
    </Loadable>
  )
}

export const ShortlistScreen = (): ReactElement => <MembersOnly {...EMPTY}><SavedHomes /></MembersOnly>

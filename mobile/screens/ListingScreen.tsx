import type { ReactElement } from 'react'
import { describeAbsence } from '@latchkey/client/homes/describeHome'
import { useHome } from '@latchkey/client/homes/useHome'
import { common } from '@latchkey/client/lang/common'
import { Button } from '@/components/Button'
import { HomeView, HomeViewSkeleton } from '@/components/home/HomeView'
import { Loadable } from '@/components/Loadable'
import { Notice } from '@/components/Notice'
import { ScrollScreen } from '@/components/ScrollScreen'
import type { ScreenProps } from '@/navigation/routes'

export const ListingScreen = ({ route, navigation }: ScreenProps<'Listing'>): ReactElement => {
  const query = useHome(route.params.id)
  return (
    <Loadable query={query} skeleton={<HomeViewSkeleton />}>
      {(home) => home?.withheld === false ? <HomeView key={home.id} home={home} refetch={query.refetch} /> : (
        <ScrollScreen>
          <Notice icon="home-outline" {...describeAbsence(home !== null)}>
            <Button onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}>{common('searchHomes')}</Button>
          </Notice>
        </ScrollScreen>
      )}
    </Loadable>
  )
}

import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { searchWords } from '@latchkey/client/search/words'
import type { Search } from '@latchkey/contract/rules/search'
import { searchParamsOf } from '@latchkey/contract/rules/searchPath'
import { Heading } from '@/components/Heading'
import { ScrollScreen } from '@/components/ScrollScreen'
import { SearchCard } from '@/components/search/SearchCard'
import { PopularPlaces, RecentSearches } from '@/components/search/SearchShortcuts'
import { useColours } from '@/theme'

export const SearchScreen = (): ReactElement => {
  const navigation = useNavigation()
  const showResults = (search: Search): void => navigation.navigate('Results', searchParamsOf(search))
  return (
    <ScrollScreen>
      <View>
        <Text variant="titleSmall" style={{ color: useColours().primary }}>{searchWords('tagline')}</Text>
        <Heading large>{searchWords('headline')}</Heading>
      </View>
      <SearchCard onSearch={showResults} />
      <RecentSearches onSearch={showResults} />
      <PopularPlaces onSearch={showResults} />
    </ScrollScreen>
  )
}

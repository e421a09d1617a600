import type { ReactElement } from 'react'
import { useTheme } from 'react-native-paper'
import type { AreaMapProps } from '@latchkey/client/map/props'
import { AreaMap as LeafletMap } from '@latchkey/map/AreaMap'

export const AreaMap = (props: AreaMapProps): ReactElement => <LeafletMap {...props} dark={useTheme().dark} />

import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import type { ResultsMapProps } from '@latchkey/client/map/props'
import { ResultsMap as LeafletMap } from '@latchkey/map/ResultsMap'

export const canDrawMap = (): boolean => true

export const ResultsMap = (props: ResultsMapProps): ReactElement => <View style={StyleSheet.absoluteFill}><LeafletMap {...props} dark={useTheme().dark} /></View>

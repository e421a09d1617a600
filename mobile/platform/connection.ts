import NetInfo from '@react-native-community/netinfo'
import { setOnline } from '@latchkey/client/device/online'
import { SERVER_ORIGIN } from './server'

/** Tells the client when our server comes into reach, or goes out of it. */
export const watchConnection = (): void => {
  // By default NetInfo asks Google, and accepts only a 204.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${SERVER_ORIGIN}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status < 500,
  })
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => setOnline(isConnected !== false && isInternetReachable !== false))
}

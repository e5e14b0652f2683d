import NetInfo from '@react-native-community/netinfo'

// `isConnected` is null while unknown, and a failed call sets the offline flag anyway.
function readIsConnected (state) {
  return state.isConnected !== false
}

export function createNetworkStatus () {
  // NetInfo would otherwise poll a third party's server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    getIsConnected: async () => readIsConnected(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(readIsConnected(state)))
  }
}

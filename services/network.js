import * as Network from 'expo-network';

export default function watchOnline(onChange) {
  const report = ({ isConnected }) => onChange(isConnected === true);
  // When the state can't be read, lookups are tried and fail for themselves.
  Network.getNetworkStateAsync().then(report, () => onChange(true));
  const subscription = Network.addNetworkStateListener(report);
  return () => subscription.remove();
}

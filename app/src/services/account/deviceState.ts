import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

function applyNetworkState(state: NetInfoState): void {
  onlineManager.setOnline(state.isConnected !== false);
}

/** Reads the network state again: iOS reports no change that happened in the background. */
export async function refreshNetworkState(): Promise<void> {
  applyNetworkState(await NetInfo.refresh());
}

/** Feeds the network and foreground state to React Query. Returns the function that stops it. */
export function trackDeviceState(): () => void {
  // By default NetInfo polls a Google host on iOS. `Connectivity` asks our own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(applyNetworkState);
  const subscription = AppState.addEventListener('change', status => {
    focusManager.setFocused(status !== 'background');
    if (status === 'active') void refreshNetworkState();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

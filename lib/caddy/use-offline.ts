import NetInfo, { useNetInfo } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// Left alone, NetInfo tests the connection by calling a Google host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True only when the phone knows that it has no connection. */
export function useOffline(): boolean {
  useEffect(() => {
    // iOS reports no changes while the app is in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  }, []);

  return useNetInfo().isConnected === false;
}

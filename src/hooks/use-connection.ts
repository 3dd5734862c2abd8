import { addEventListener } from '@react-native-community/netinfo';
import { create } from 'zustand';

// A store instead of useNetInfo, whose first render in every new screen reports "unknown".
const useConnectionStore = create(() => ({ isOffline: false, isKnown: false }));

export function subscribeToConnection(): () => void {
  return addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ isOffline: isConnected === false, isKnown: true }),
  );
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

/** False until the system has reported, so a start in airplane mode sends no request. */
export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isKnown && !state.isOffline);
}

import { addEventListener } from '@react-native-community/netinfo';
import { create } from 'zustand';

// A store instead of useNetInfo, whose first render in every new screen reports "unknown".
const useConnectionStore = create(() => ({ isOffline: false }));

export function subscribeToConnection(): () => void {
  return addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ isOffline: isConnected === false }),
  );
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

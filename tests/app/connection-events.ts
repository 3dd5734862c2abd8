import { addEventListener } from '@react-native-community/netinfo';
import { act } from 'expo-router/testing-library';

export function reportConnection(isConnected: boolean) {
  const [listener] = jest.mocked(addEventListener).mock.lastCall!;
  act(() => listener({ isConnected }));
}

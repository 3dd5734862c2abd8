import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppDependencies } from '@/services/app-dependencies';
import { createAppServices, type AppServices } from '@/services/app-services';
import { defineRefreshTask } from '@/services/background-refresh';

import { Root } from './root';

export function startApp(dependencies: AppDependencies): AppServices {
  // By default NetInfo polls a Google host on iOS.
  configureNetInfo({ reachabilityShouldRun: () => false });
  void preventAutoHideAsync();

  const services = createAppServices(dependencies);
  defineRefreshTask(services.refreshService);
  registerRootComponent(() => <Root services={services} />);
  return services;
}

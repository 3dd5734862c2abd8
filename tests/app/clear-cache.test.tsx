import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { AppServices } from '@/services/app-services';

import { renderApp } from './render-app';

describe('after Clear cache has failed', () => {
  let services: AppServices;

  beforeEach(async () => {
    services = await renderApp({ initialUrl: '/settings' });
    jest.spyOn(services.cacheStore, 'erase').mockRejectedValueOnce(new Error('disk I/O error'));
    fireEvent.press(await screen.findByText('Clear cache'));
    fireEvent.press(await screen.findByText('Clear it'));
    await screen.findByText(/too little free storage/);
  });

  test('Retry clears the cache instead of refreshing', async () => {
    const refreshNow = jest.spyOn(services.refreshService, 'refreshNow');
    await act(async () => fireEvent.press(screen.getByText('Retry')));
    expect(services.cacheStore.erase).toHaveBeenCalledTimes(2);
    expect(refreshNow).not.toHaveBeenCalled();
  });

  test('a later success withdraws the toast', async () => {
    await act(() => services.refreshService.clearCache());
    expect(screen.queryByText('Retry')).toBeNull();
  });
});

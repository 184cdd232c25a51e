import { NavigationContext } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { RouteNamesContext } from '@/contexts/routes-context';
import { SessionContext } from '@/contexts/session-context';
import { createWarehouse } from '@/test/support/builders';
import { createTestGroup } from '@/test/support/test-group';
import { createTestPhone } from '@/test/support/test-phone';

import { useWarehouseMarkers } from './warehouse-markers';

it('returns a marker that opens WarehouseDetail for each active warehouse', async () => {
  const { owner } = await createTestGroup();
  const { id, location } = await createWarehouse(owner);
  const archived = await createWarehouse(owner, { name: 'Old barn' });
  await owner.submitMutation('updateWarehouse', { id: archived.id, status: 'archived' });
  const { session } = await createTestPhone(owner);
  const navigation = { dispatch: jest.fn() };
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

  const { result } = renderHook(useWarehouseMarkers, {
    wrapper: ({ children }) => (
      <SessionContext value={session}>
        <QueryClientProvider client={client}>
          <RouteNamesContext value={new Set(['WarehouseDetail'])}>
            <NavigationContext value={navigation}>{children}</NavigationContext>
          </RouteNamesContext>
        </QueryClientProvider>
      </SessionContext>
    ),
  });
  await waitFor(() =>
    expect(result.current).toMatchObject([
      { coordinate: location, accessibilityLabel: 'Main yard' },
    ]),
  );
  result.current[0].onPress();

  const [buildAction] = navigation.dispatch.mock.lastCall;
  expect(buildAction({ routes: [{ name: 'Tabs' }], index: 0 })).toMatchObject({
    payload: { name: 'WarehouseDetail', params: { id } },
  });
});

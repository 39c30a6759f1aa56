import { findFocusedRoute } from '@react-navigation/native';
import { formatPath, parsePath } from '@/navigation/linking';
import { ROUTE_DEFINITIONS } from '@/navigation/routeDefinitions';

const IDS = { printJobId: 'a', spoolId: 'b', todoId: 'c', printerId: 'd', projectId: 'e' };

describe('addresses', () => {
  it.each(Object.keys(ROUTE_DEFINITIONS))('reads back the address of %s', name => {
    expect(findFocusedRoute(parsePath(formatPath(name, IDS)))).toEqual({ name, params: IDS });
  });

  it.each([
    ['/prints/edit', 'PrintEditor'],
    ['/spools/import', 'SpoolImport'],
    ['/printers/d/maintenance', 'MaintenanceEditor'],
    ['/no/such/screen', 'Home'],
  ])('opens %s as %s', (path, name) => {
    expect(findFocusedRoute(parsePath(path))?.name).toBe(name);
  });

  it('puts the screens that Back leads to under a linked screen', () => {
    expect(parsePath('/printers/d').routes).toEqual([
      { name: 'Tabs', state: { routes: [{ name: 'More' }] } },
      { name: 'PrinterList' },
      { name: 'PrinterDetail', params: { printerId: 'd' } },
    ]);
  });

  it.each(['outcome=melted', 'fromDate=2027-02-30', 'campaign=spring'])(
    'ignores the parameter %s',
    query => {
      expect(findFocusedRoute(parsePath(`/prints?${query}&spoolId=b`))?.params).toEqual({
        spoolId: 'b',
      });
    },
  );

  it('leaves a cleared filter out of the address', () => {
    expect(formatPath('PrintList', { outcome: 'failed', printerId: undefined })).toBe(
      '/prints?outcome=failed',
    );
  });
});

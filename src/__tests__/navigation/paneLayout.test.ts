import { createPaneLayout, getPane, isRouteActive, isRouteCovered } from '@/navigation/paneLayout';

const printList = { key: 'printList', name: 'PrintList' };
const tabs = { key: 'tabs', name: 'Tabs', state: { routes: [printList] } };
const print = { key: 'print', name: 'PrintDetail', params: { printJobId: '1' } };
const editor = { key: 'editor', name: 'PrintEditor' };
const statistics = { key: 'statistics', name: 'Statistics' };
const settings = { key: 'settings', name: 'Settings' };

describe('createPaneLayout', () => {
  it('stacks a detail over its list on a phone', () => {
    expect(createPaneLayout([tabs, print, editor], false)).toMatchObject({
      mainRoutes: [tabs, print],
      detailRoutes: [],
      dialogRoutes: [editor],
    });
  });

  it('puts a detail beside its list in a wide window', () => {
    expect(createPaneLayout([tabs, print, editor], true)).toMatchObject({
      mainRoutes: [tabs],
      detailRoutes: [print],
      dialogRoutes: [editor],
    });
  });

  it('stacks a detail over a section that is not a list', () => {
    expect(createPaneLayout([tabs, statistics, print], true).mainRoutes).toEqual([
      tabs,
      statistics,
      print,
    ]);
  });

  it('keeps a detail that a dialog opened inside the dialog', () => {
    expect(createPaneLayout([tabs, editor, print], true).dialogRoutes).toEqual([editor, print]);
  });

  it('unmounts the sections that the sidebar has left', () => {
    expect(createPaneLayout([tabs, print, statistics, settings], true).mainRoutes).toEqual([
      tabs,
      settings,
    ]);
  });
});

describe('isRouteActive', () => {
  it('keeps a list active beside its detail', () => {
    expect(isRouteActive(createPaneLayout([tabs, print], true), printList, true)).toBe(true);
  });

  it('deactivates a list under its detail on a phone', () => {
    expect(isRouteActive(createPaneLayout([tabs, print], false), printList, true)).toBe(false);
  });

  it('deactivates a detail under a dialog', () => {
    expect(isRouteActive(createPaneLayout([tabs, print, editor], true), print, false)).toBe(false);
  });
});

describe('isRouteCovered', () => {
  it('covers a list with its detail on a phone', () => {
    expect(isRouteCovered(createPaneLayout([tabs, print], false), printList, true)).toBe(true);
  });

  it('leaves a detail in view behind a dialog', () => {
    expect(isRouteCovered(createPaneLayout([tabs, print, editor], true), print, false)).toBe(false);
  });
});

describe('getPane', () => {
  it('gives a list the record that is open beside it', () => {
    expect(getPane(createPaneLayout([tabs, print], true), printList, true)).toEqual({
      kind: 'list',
      canGoBack: false,
      selectedRecordId: '1',
    });
  });

  it.each([
    [false, true],
    [true, false],
  ])('when isWide is %s, gives a section canGoBack %s', (isWide, canGoBack) => {
    expect(getPane(createPaneLayout([tabs, settings], isWide), settings, false).canGoBack).toBe(
      canGoBack,
    );
  });
});

import { openRoute, replaceRoute } from '@/navigation/routeStack';

const tabs = { key: 'tabs', name: 'Tabs' };
const firstPrint = { key: 'first', name: 'PrintDetail', params: { printJobId: '1' } };
const secondPrint = { key: 'second', name: 'PrintDetail', params: { printJobId: '2' } };
const spool = { key: 'spool', name: 'SpoolDetail', params: { spoolId: '1' } };
const editor = { key: 'editor', name: 'PrintEditor' };

describe('openRoute', () => {
  it('swaps the details that a list opened before', () => {
    expect(openRoute([tabs, firstPrint, spool], 0, secondPrint)).toEqual([tabs, secondPrint]);
  });

  it('stacks a detail on the detail that opened it', () => {
    expect(openRoute([tabs, firstPrint], 1, spool)).toEqual([tabs, firstPrint, spool]);
  });

  it('keeps the selected detail under a dialog that the list opens', () => {
    expect(openRoute([tabs, firstPrint], 0, editor)).toEqual([tabs, firstPrint, editor]);
  });

  it('opens one screen for a double tap', () => {
    expect(openRoute([tabs, editor], 0, { ...editor, key: 'second-tap' })).toEqual([tabs, editor]);
  });
});

describe('replaceRoute', () => {
  it('puts the detail in place of the editor', () => {
    expect(replaceRoute([tabs, spool, editor], 2, firstPrint)).toEqual([tabs, spool, firstPrint]);
  });

  it('returns to the detail of the edited record', () => {
    expect(replaceRoute([tabs, firstPrint, editor], 2, { ...firstPrint, key: 'saved' })).toEqual([
      tabs,
      firstPrint,
    ]);
  });

  it('replaces the detail of another record of the same type', () => {
    expect(replaceRoute([tabs, firstPrint, editor], 2, secondPrint)).toEqual([tabs, secondPrint]);
  });
});

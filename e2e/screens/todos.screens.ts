import type { Page } from '@playwright/test';
import { describeScreens } from '../support/describeScreens';
import { fillFields, saveEditor } from '../support/logbookActions';

function openTodo(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

async function addTodo(page: Page, fields: Record<string, string>) {
  await fillFields(page, fields);
  await saveEditor(page);
}

describeScreens('todos', [
  { name: 'list', path: '/to-dos', readyText: 'Overdue' },
  { name: 'list-unpaid', path: '/to-dos?status=unpaid', readyText: 'still to be paid' },
  {
    name: 'list-empty',
    path: '/to-dos',
    query: { scenario: 'empty' },
    readyText: 'No to-dos yet',
  },
  { name: 'list-error', path: '/to-dos', query: { database: 'read-failure' }, readyText: 'Retry' },
  {
    name: 'list-no-results',
    path: '/to-dos',
    prepare: page => page.getByRole('searchbox').fill('bookshop'),
    readyText: 'No to-dos match',
  },
  {
    name: 'status-sheet',
    path: '/to-dos',
    prepare: page => page.getByRole('button', { name: /^Status of Dice tower/ }).click(),
    readyText: 'Cancelled',
  },
  {
    name: 'detail',
    path: '/to-dos',
    prepare: page => openTodo(page, 'Dice tower'),
    readyText: 'Estimated profit',
  },
  {
    name: 'detail-paid',
    path: '/to-dos?status=delivered',
    prepare: page => openTodo(page, 'Chess knight'),
    readyText: 'Agreed price',
  },
  {
    name: 'detail-incomplete-estimate',
    path: '/to-dos',
    prepare: page => openTodo(page, 'Gridfinity bins'),
    readyText: 'Choose a spool to price the filament',
  },
  {
    name: 'detail-unpriced',
    path: '/to-dos/edit',
    prepare: page => addTodo(page, { Title: 'Table numbers', Recipient: 'Corner café' }),
    readyText: 'Enter a price',
  },
  {
    name: 'detail-long-text',
    path: '/to-dos/edit',
    prepare: page =>
      addTodo(page, {
        Title: 'Replacement battery door for the community theatre’s wireless microphone packs',
        Recipient: 'The amateur dramatic and light operatic society',
        Quantity: '1200',
        Model: 'https://example.com/models/wireless_microphone_battery_door_revision_12_final',
        'Agreed price': '1234567.89',
      }),
    readyText: 'See the cost before you print',
  },
  { name: 'editor-new', path: '/to-dos/edit', readyText: 'Estimate for one piece' },
  {
    name: 'editor',
    path: '/to-dos',
    prepare: async page => {
      await openTodo(page, 'Coaster set');
      await page.getByRole('button', { name: 'Edit to-do' }).click();
    },
    readyText: 'sell for',
  },
]);

import { screen, waitFor } from '@testing-library/react-native';
import { getLiveRecord } from '@/database/records/readRecords';
import {
  seedPrinter,
  seedPrintJob,
  seedProject,
  seedSpool,
  seedTodo,
} from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';

async function chooseDate(label: string, day: string) {
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(day);
}

/** Shows a project with a budget of 10, and prints that cost 4 and 7. */
function renderProjectDetail() {
  return renderApp({
    seed: async database => {
      const { id: projectId } = await seedProject(database, { budget: 10 });
      const { id: todoId } = await seedTodo(database, { projectId, agreedPrice: 30 });
      const printer = await seedPrinter(database);
      const spool = await seedSpool(database);
      await seedPrintJob(database, { printer, spool, projectId, todoId, grams: 200 });
      await seedPrintJob(database, { printer, spool, projectId, name: 'Seed tray', grams: 350 });
      return { projectId, todoId };
    },
    route: ({ projectId }) => ['ProjectDetail', { projectId }],
  });
}

describe('project detail', () => {
  it('acceptance check 7: prints costing 4 and 7 show as 11 of 10, over budget', async () => {
    await renderProjectDetail();

    expect(await screen.findByText('$11.00 of $10.00')).toBeOnTheScreen();
    expect(screen.getByText('Over budget')).toBeOnTheScreen();
  });

  it("lists the project's prints and to-dos", async () => {
    await renderProjectDetail();

    expect(await screen.findByText('Seed tray')).toBeOnTheScreen();
    expect(await screen.findByText('Dice tower')).toBeOnTheScreen();
  });

  it('totals the commissions against their own prints', async () => {
    await renderProjectDetail();

    expect(await screen.findByLabelText('Profit so far: $26.00')).toBeOnTheScreen();
  });

  it('starts a new to-do in the project', async () => {
    await renderProjectDetail();

    await pressButton('Add to-do');

    expect(await screen.findByRole('button', { name: 'Project: Spring market' })).toBeOnTheScreen();
  });

  it('brings a deleted project back with its total on Undo', async () => {
    await renderProjectDetail();
    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete “Spring market”?');
    await pressButton('Delete');
    await screen.findByText('No projects yet');

    await pressButton('Undo');

    expect(await screen.findByText('$11.00 of $10.00')).toBeOnTheScreen();
  });

  it('archives the project from its menu', async () => {
    const { database, seeded } = await renderProjectDetail();
    await pressButton('More actions');

    await pressButton('Archive');

    await waitFor(async () =>
      expect(await getLiveRecord(database, 'project', seeded.projectId)).toMatchObject({
        status: 'archived',
      }),
    );
  });
});

describe('project editor', () => {
  async function enterEndBeforeStart() {
    await renderApp({ route: ['ProjectEditor'] });
    await enterText('Name', 'Spring market');
    await chooseDate('Start date', 'Tomorrow');
    await chooseDate('End date', 'Today');
  }

  it('acceptance check 11: an end date before the start date disables Save and shows an error', async () => {
    await enterEndBeforeStart();

    expect(await screen.findByText('Can’t be before the start date')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('clears the date error when the start date moves back', async () => {
    await enterEndBeforeStart();

    await chooseDate('Start date', 'Today');

    await waitFor(() => expect(screen.queryByText('Can’t be before the start date')).toBeNull());
  });

  it('saves a budget typed with a decimal comma', async () => {
    await renderApp({ route: ['ProjectEditor'] });
    await enterText('Name', 'Spring market');
    await enterText('Budget', '24,99');

    await pressButton('Save');

    expect(await screen.findByText('$0.00 of $24.99')).toBeOnTheScreen();
  });
});

it('offers Pro at the free cap of 2 projects, archived ones included', async () => {
  await renderApp({
    seed: async database => {
      await seedProject(database);
      await seedProject(database, { name: 'Cosplay', status: 'archived' });
    },
    route: ['ProjectList'],
  });

  await pressButton('Add project');

  expect(await screen.findByText('Upgrade to Pro')).toBeOnTheScreen();
});

it('names both years of a project that spans New Year', async () => {
  await renderApp({
    seed: database => seedProject(database, { startDate: '2026-12-01', endDate: '2027-03-11' }),
    route: project => ['ProjectDetail', { projectId: project.id }],
  });

  expect(await screen.findByText('1 Dec 2026 – 11 Mar 2027')).toBeOnTheScreen();
});

import { FIELDS_SCHEMAS, RECORD_TYPES } from '@/domain/records/recordTypes';
import { toCalendarDate } from '@/utils/formatDate';
import { generateLogbook } from '../sampleLogbook/generateLogbook';
import { SCENARIO_SIZES } from '../sampleLogbook/seedScenario';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

it.each(Object.keys(SCENARIO_SIZES))('generates only valid records for "%s"', scenario => {
  const logbook = generateLogbook(SCENARIO_SIZES[scenario], NOW_MS);

  const invalidRecords = RECORD_TYPES.flatMap(type =>
    logbook[type].filter(record => !FIELDS_SCHEMAS[type].safeParse(record).success),
  );

  expect(invalidRecords).toEqual([]);
});

it('generates the same logbook for the same seed', () => {
  const first = generateLogbook(SCENARIO_SIZES.sample, NOW_MS);

  expect(generateLogbook(SCENARIO_SIZES.sample, NOW_MS)).toEqual(first);
});

it('links no print to a project that had already ended', () => {
  const logbook = generateLogbook(SCENARIO_SIZES.sample, NOW_MS);
  const doneProject = logbook.project.find(project => project.status === 'done');

  const latePrints = logbook.printJob.filter(
    ({ projectId, startedAt }) =>
      projectId === doneProject.id && toCalendarDate(Date.parse(startedAt)) > doneProject.endDate,
  );

  expect(latePrints).toEqual([]);
});

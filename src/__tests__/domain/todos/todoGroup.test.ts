import { getTodoGroup } from '@/domain/todos/todoGroup';

const TODAY = '2027-03-27';

it.each([
  ['2027-03-26', 'overdue'],
  ['2027-03-27', 'today'],
  ['2027-03-28', 'tomorrow'],
  ['2027-03-29', 'withinWeek'],
  ['2027-04-03', 'withinWeek'],
  ['2027-04-04', 'later'],
  [null, 'undated'],
])('groups an open to-do due %s as %s', (dueDate, expected) => {
  expect(getTodoGroup({ status: 'planned', dueDate }, TODAY)).toBe(expected);
});

it('groups a finished to-do by its status, so that it is never overdue', () => {
  expect(getTodoGroup({ status: 'delivered', dueDate: '2027-01-01' }, TODAY)).toBe('delivered');
});

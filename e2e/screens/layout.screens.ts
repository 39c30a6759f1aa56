import { describeScreens } from '../support/describeScreens';

describeScreens('layout', [
  { name: 'nothing-selected', path: '/prints', readyText: 'Success' },
  {
    name: 'selected',
    path: '/prints',
    prepare: page =>
      page
        .getByRole('button', { name: /Success/ })
        .first()
        .click(),
    readyText: 'Suggested price',
  },
]);

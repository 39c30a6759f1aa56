import { describeScreens } from '../support/describeScreens';

describeScreens('todos', [{ name: 'list', path: '/to-dos', readyText: 'To-dos' }]);

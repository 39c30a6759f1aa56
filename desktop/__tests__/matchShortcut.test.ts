import { matchShortcut } from '../services/matchShortcut';

const NO_MODIFIERS = { ctrlKey: false, metaKey: false, altKey: false };

it.each([
  [{ key: 'n' }, 'new'],
  [{ key: 'N' }, 'new'],
  [{ key: '/' }, 'search'],
  [{ key: 'k', ctrlKey: true }, 'search'],
  [{ key: 's', ctrlKey: true }, 'save'],
  [{ key: 's', metaKey: true }, 'save'],
  [{ key: 'Enter', ctrlKey: true }, 'save'],
])('matches %j to %s', (keyPress, expected) => {
  expect(matchShortcut({ ...NO_MODIFIERS, ...keyPress }, false)).toBe(expected);
});

it('leaves a single key to the text field while typing', () => {
  expect(matchShortcut({ ...NO_MODIFIERS, key: 'n' }, true)).toBeUndefined();
});

it('matches save while typing', () => {
  expect(matchShortcut({ ...NO_MODIFIERS, key: 's', ctrlKey: true }, true)).toBe('save');
});

it('matches close while typing', () => {
  expect(matchShortcut({ ...NO_MODIFIERS, key: 'Escape' }, true)).toBe('close');
});

it('leaves AltGr combinations to the text field', () => {
  const altGrS = { key: 's', ctrlKey: true, altKey: true, metaKey: false };

  expect(matchShortcut(altGrS, true)).toBeUndefined();
});

it('leaves Ctrl+N to the browser', () => {
  expect(matchShortcut({ ...NO_MODIFIERS, key: 'n', ctrlKey: true }, false)).toBeUndefined();
});

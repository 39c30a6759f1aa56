import { joinDetails, preventWrapping } from '@/utils/formatText';

it('leaves ordinary spaces only between the details', () => {
  expect(joinDetails(['Voron', null, preventWrapping('1 h 50 min')])).toBe(
    'Voron · 1\u00A0h\u00A050\u00A0min',
  );
});

import { parseHexChannels } from '@/utils/parseHexChannels';

/**
 * Returns the "redmean" approximation of the perceived difference between two `#RRGGBB` colours,
 * from 0 for equal ones to about 765 for black and white.
 */
export function calculateColorDistance(firstHex: string, secondHex: string): number {
  const [firstRed, firstGreen, firstBlue] = parseHexChannels(firstHex);
  const [secondRed, secondGreen, secondBlue] = parseHexChannels(secondHex);
  const meanRed = (firstRed + secondRed) / 2 / 255;
  return Math.sqrt(
    (2 + meanRed) * (firstRed - secondRed) ** 2 +
      4 * (firstGreen - secondGreen) ** 2 +
      (3 - meanRed) * (firstBlue - secondBlue) ** 2,
  );
}

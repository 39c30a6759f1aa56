/**
 * Returns the "redmean" approximation of the perceived difference between two `#RRGGBB` colours,
 * from 0 for equal ones to about 765 for black and white.
 */
export function calculateColorDistance(firstHex: string, secondHex: string): number {
  const first = parseChannels(firstHex);
  const second = parseChannels(secondHex);
  const meanRed = (first.red + second.red) / 2 / 255;
  return Math.sqrt(
    (2 + meanRed) * (first.red - second.red) ** 2 +
      4 * (first.green - second.green) ** 2 +
      (3 - meanRed) * (first.blue - second.blue) ** 2,
  );
}

function parseChannels(hex: string): { red: number; green: number; blue: number } {
  const rgb = Number.parseInt(hex.slice(1), 16);
  return { red: rgb >> 16, green: (rgb >> 8) & 0xff, blue: rgb & 0xff };
}

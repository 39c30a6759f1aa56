export type Rgb = readonly [red: number, green: number, blue: number];

/** Returns the channels of a `#RRGGBB` colour, each from 0 to 255. */
export function parseHexChannels(colorHex: string): Rgb {
  const rgb = Number.parseInt(colorHex.slice(1), 16);
  return [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff];
}

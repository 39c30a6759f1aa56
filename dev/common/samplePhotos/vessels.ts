/** A hollow print with a ribbed wall. Lengths are fractions of the picture's height. */
export interface Vessel {
  height: number;
  /** `level` runs from 0 at the base to 1 at the rim. */
  getRadius: (level: number) => number;
  ribCount: number;
  /** As a fraction of the radius. */
  ribDepth: number;
  /** How far the ribs turn from base to rim. */
  twistTurns: number;
}

/** Keyed by the name of the sample print that each depicts. */
export const VESSELS: Record<string, Vessel> = {
  'Spiral planter': {
    height: 0.5,
    getRadius: level => 0.17 + 0.13 * Math.sin(level * 2),
    ribCount: 18,
    ribDepth: 0.035,
    twistTurns: 0.2,
  },
  'Twisted vase': {
    height: 0.68,
    getRadius: level => 0.15 + 0.055 * Math.sin(level * 5.8 - 0.2),
    ribCount: 9,
    ribDepth: 0.09,
    twistTurns: -0.35,
  },
  'Lamp shade': {
    height: 0.52,
    getRadius: level => 0.32 - 0.2 * level ** 1.8,
    ribCount: 36,
    ribDepth: 0.018,
    twistTurns: 0,
  },
  'Tealight holder': {
    height: 0.38,
    getRadius: level => 0.19 + 0.1 * Math.sin(level * 2.9),
    ribCount: 12,
    ribDepth: 0.05,
    twistTurns: -0.12,
  },
  'Dice tower': {
    height: 0.64,
    getRadius: level => 0.135 + 0.07 * Math.abs(2 * level - 1.1) ** 3,
    ribCount: 8,
    ribDepth: 0.04,
    twistTurns: 0.1,
  },
};

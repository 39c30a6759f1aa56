import { clamp } from '@/utils/clamp';
import { parseHexChannels, type Rgb } from '@/utils/parseHexChannels';
import { Bitmap } from './Bitmap';
import type { Vessel } from './vessels';

const WIDTH_PX = 880;
const HEIGHT_PX = 660;
const LAYER_COUNT = 110;
/** Samples are closer than a pixel, so that the wall has no holes. */
const SAMPLE_SPACING_PX = 0.8;
/** A unit vector: x to the right, y upwards, z towards the camera. */
const LIGHT = { x: -0.58, y: 0.48, z: 0.66 };

export interface Scene {
  /** Radians above the horizontal. */
  elevation: number;
  zoom: number;
  backdropHex: string;
}

interface Placement {
  pixelsPerUnit: number;
  /** The centre of the vessel's base. */
  baseY: number;
  elevation: number;
}

/** Draws a studio backdrop with a vignette, and the vessel's shadow on it. */
function drawBackdrop(
  bitmap: Bitmap,
  color: Rgb,
  baseRadiusPx: number,
  placement: Placement,
): void {
  const shadowHeightPx = baseRadiusPx * Math.sin(placement.elevation);
  for (let y = 0; y < HEIGHT_PX; y++) {
    for (let x = 0; x < WIDTH_PX; x++) {
      const vignette = (x / WIDTH_PX - 0.4) ** 2 + (y / HEIGHT_PX - 0.45) ** 2;
      const shadowX = (x - WIDTH_PX / 2) / baseRadiusPx;
      const shadowY = (y - placement.baseY) / shadowHeightPx;
      const contactShadow = clamp(1.7 - shadowX ** 2 - shadowY ** 2, 0, 1) ** 2;
      const castShadow =
        clamp(1 - ((shadowX - 0.9) / 2.3) ** 2 - ((shadowY - 0.4) / 1.7) ** 2, 0, 1) ** 2;
      const brightness =
        (1.04 - 0.45 * vignette) * (1 - 0.5 * contactShadow) * (1 - 0.45 * castShadow);
      bitmap.setPixel(x, y, color, brightness, 0);
    }
  }
}

/** Draws the wall's outline at `level`, lit from outside at the front and inside at the back. */
function drawRing(
  bitmap: Bitmap,
  vessel: Vessel,
  level: number,
  color: Rgb,
  { pixelsPerUnit, baseY, elevation }: Placement,
): void {
  const { height, getRadius, ribCount, ribDepth, twistTurns } = vessel;
  const radiusPx = getRadius(level) * pixelsPerUnit;
  const centreY = baseY + level * height * pixelsPerUnit * Math.cos(elevation);
  const depthScale = Math.sin(elevation);
  const slope = (getRadius(level + 0.01) - getRadius(level)) / (0.01 * height);
  const layerShade = 0.96 + 0.05 * Math.sin(level * LAYER_COUNT * 2 * Math.PI);
  const isRim = level > 0.992;

  for (let angle = 0; angle < 2 * Math.PI; angle += SAMPLE_SPACING_PX / (radiusPx * 1.3)) {
    const ribPhase = ribCount * (angle - twistTurns * level * 2 * Math.PI);
    const rib = Math.cos(ribPhase);
    const ribRadiusPx = radiusPx * (1 + ribDepth * rib);
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    const ribSlope = ribDepth * ribCount * Math.sin(ribPhase);
    const incidence =
      (LIGHT.x * (cos - ribSlope * sin) + LIGHT.z * (sin + ribSlope * cos) - LIGHT.y * slope) /
      Math.sqrt(1 + slope * slope + ribSlope * ribSlope);
    const isOutside = sin > -0.2;
    const diffuse = Math.max(0, isOutside ? incidence : -incidence);
    const gloss = (diffuse * diffuse * diffuse) ** 2;
    const occlusion = isOutside ? 0.93 + 0.07 * rib : 0.15 + 0.65 * level * level;
    const brightness = isRim ? 1.05 : (0.45 + 0.72 * diffuse) * occlusion * layerShade;
    const highlight = isRim ? 24 : (8 + 70 * gloss) * occlusion * layerShade;

    const x = WIDTH_PX / 2 + ribRadiusPx * cos;
    const y = centreY - ribRadiusPx * sin * depthScale;
    bitmap.setPixel(x, y, color, brightness, highlight);
    bitmap.setPixel(x, y - 1, color, brightness, highlight);
  }
}

/** Returns a BMP of `vessel`, printed in `colorHexes` from the top down. */
export function renderVessel(
  vessel: Vessel,
  colorHexes: readonly string[],
  { elevation, zoom, backdropHex }: Scene,
): Uint8Array {
  const bitmap = new Bitmap(WIDTH_PX, HEIGHT_PX);
  const pixelsPerUnit = HEIGHT_PX * zoom;
  const heightPx = vessel.height * pixelsPerUnit * Math.cos(elevation);
  const placement = { pixelsPerUnit, baseY: (HEIGHT_PX - heightPx) / 2, elevation };
  const colors = colorHexes.map(parseHexChannels);

  drawBackdrop(
    bitmap,
    parseHexChannels(backdropHex),
    vessel.getRadius(0) * pixelsPerUnit,
    placement,
  );
  // From above, a higher ring hides a lower one, so drawing upwards needs no depth buffer.
  for (let level = 0; level < 1; level += SAMPLE_SPACING_PX / heightPx) {
    const color = colors[Math.ceil((1 - level) * colors.length) - 1] ?? [0, 0, 0];
    drawRing(bitmap, vessel, level, color, placement);
  }
  return bitmap.bytes;
}

import { colord } from "colord";
import { decode as decodeJpeg } from "jpeg-js";
import UPNG from "upng-js";

const PNG_FIRST_BYTE = 0x89;
const HUE_BUCKET_DEGREES = 30;
const MAX_SAMPLE_COUNT = 1024;
/** Lets a grey icon have a colour too, without outweighing any saturated area. */
const MIN_PIXEL_WEIGHT = 0.001;

interface ColorSum {
  r: number;
  g: number;
  b: number;
  weight: number;
}

function decodeRgba(imageBytes: Uint8Array): Uint8Array {
  if (imageBytes[0] === PNG_FIRST_BYTE) {
    const [frame] = UPNG.toRGBA8(UPNG.decode(imageBytes.slice().buffer));
    return new Uint8Array(frame ?? new ArrayBuffer(0));
  }
  return decodeJpeg(imageBytes, { useTArray: true }).data;
}

/**
 * The average colour of a PNG's or JPEG's dominant hue, or null when the image
 * is fully transparent. Throws on any other format.
 */
export function computeWashColor(imageBytes: Uint8Array): string | null {
  const rgba = decodeRgba(imageBytes);
  // An odd step does not land in the same columns of every row.
  const pixelStep = 2 * Math.floor(rgba.length / 4 / MAX_SAMPLE_COUNT / 2) + 1;
  const sumsByHue = new Map<number, ColorSum>();

  for (let offset = 0; offset < rgba.length; offset += 4 * pixelStep) {
    const [r = 0, g = 0, b = 0, alpha = 0] = rgba.subarray(offset, offset + 4);
    const chroma = (Math.max(r, g, b) - Math.min(r, g, b)) / 255;
    const weight = (chroma + MIN_PIXEL_WEIGHT) * alpha;
    const bucket = Math.floor(colord({ r, g, b }).hue() / HUE_BUCKET_DEGREES);
    const sum = sumsByHue.get(bucket) ?? { r: 0, g: 0, b: 0, weight: 0 };
    sumsByHue.set(bucket, {
      r: sum.r + r * weight,
      g: sum.g + g * weight,
      b: sum.b + b * weight,
      weight: sum.weight + weight,
    });
  }

  const [dominant] = [...sumsByHue.values()].sort(
    (left, right) => right.weight - left.weight,
  );
  if (!dominant?.weight) {
    return null;
  }
  const { r, g, b, weight } = dominant;
  return colord({ r: r / weight, g: g / weight, b: b / weight }).toHex();
}

import { encode as encodeJpeg } from "jpeg-js";
import UPNG from "upng-js";
import { computeWashColor } from "./washColor";

const SIZE = 16;
const [BLUE, WHITE, TRANSPARENT] = [
  [20, 100, 220, 255],
  [255, 255, 255, 255],
  [0, 0, 0, 0],
];

function createPixels(getPixel) {
  return new Uint8Array(
    Array.from({ length: SIZE * SIZE }, (_, index) => getPixel(index)).flat(),
  );
}

function createPng(getPixel) {
  return new Uint8Array(
    UPNG.encode([createPixels(getPixel).buffer], SIZE, SIZE, 0),
  );
}

it("prefers a small saturated area to a white background", () => {
  expect(
    computeWashColor(createPng(index => (index < 30 ? BLUE : WHITE))),
  ).toBe("#1464dc");
});

it("takes the grey of an icon without colour", () => {
  expect(computeWashColor(createPng(() => [90, 90, 90, 255]))).toBe("#5a5a5a");
});

it("finds no colour in a transparent icon", () => {
  expect(computeWashColor(createPng(() => TRANSPARENT))).toBeNull();
});

it("reads a JPEG", () => {
  const jpeg = encodeJpeg(
    { data: createPixels(() => BLUE), width: SIZE, height: SIZE },
    100,
  );
  expect(computeWashColor(jpeg.data)).toMatch(/^#1[345]6[345]d[bcd]$/);
});

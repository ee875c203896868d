import { colord } from "colord";
import { THEMES } from "./tokens";
import { clampWashColor } from "./wash";

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
  "text",
  "textMuted",
  "accent",
  "danger",
  "warningText",
  "info",
  "accentSecondary",
];
const ICON_COLORS = [
  null,
  "#ffffff",
  "#000000",
  "#ffff00",
  "#0000ff",
  "#00ff00",
];

function compositeColor(foreground, background) {
  const { a: alpha, ...top } = colord(foreground).toRgb();
  const bottom = colord(background).toRgb();
  const mixChannel = channel =>
    top[channel] * alpha + bottom[channel] * (1 - alpha);
  return colord({
    r: mixChannel("r"),
    g: mixChannel("g"),
    b: mixChannel("b"),
  }).toHex();
}

function expectReadable(textColor, surface) {
  expect(colord(textColor).contrast(surface)).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
}

describe.each(Object.values(THEMES))("the $scheme theme", theme => {
  const { colors, tints } = theme;

  it.each(TEXT_COLORS)("keeps %s readable on every surface", name => {
    [colors.background, colors.card, colors.surfaceInset].forEach(surface =>
      expectReadable(colors[name], surface),
    );
  });

  it.each(TEXT_COLORS)("keeps %s readable in a badge", name => {
    expectReadable(colors[name], compositeColor(tints[name], colors.card));
  });

  it("keeps a primary button readable", () => {
    expectReadable(colors.onAccent, colors.accent);
  });

  it.each(ICON_COLORS)("keeps text readable on the wash of %s", washColor => {
    expectReadable(colors.text, clampWashColor(washColor, theme));
  });

  it.each(ICON_COLORS)(
    "keeps muted text readable on a card over the wash of %s",
    washColor => {
      expectReadable(
        colors.textMuted,
        compositeColor(theme.translucentCard, clampWashColor(washColor, theme)),
      );
    },
  );
});

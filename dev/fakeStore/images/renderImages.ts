// Run after changing an SVG here: npx tsx dev/fakeStore/images/renderImages.ts
// The PNGs are kept as base64 in JSON, which Jest, Vite and Metro all import alike.
import { Resvg } from "@resvg/resvg-js";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename } from "node:path";

const IMAGE_DIRECTORY = "dev/fakeStore/images";

function renderPng(fileName: string): string {
  const svg = readFileSync(`${IMAGE_DIRECTORY}/${fileName}`, "utf8");
  const font = { fontDirs: ["assets/fonts"], loadSystemFonts: false };
  return new Resvg(svg, { font }).render().asPng().toString("base64");
}

const images = readdirSync(IMAGE_DIRECTORY)
  .filter(fileName => fileName.endsWith(".svg"))
  .map(fileName => [basename(fileName, ".svg"), renderPng(fileName)]);

mkdirSync(`${IMAGE_DIRECTORY}/generated`, { recursive: true });
writeFileSync(
  `${IMAGE_DIRECTORY}/generated/images.json`,
  `${JSON.stringify(Object.fromEntries(images), null, 2)}\n`,
);

import { foldText } from "../../database/search/foldText";

/** In code points. Three such names keep a path within Windows' 260 characters, and one within 255 bytes. */
const MAX_SLUG_LENGTH = 48;
const SHORT_ID_LENGTH = 8;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/;

/** Lower-case words joined by hyphens. Dots stay only inside a number, as in `2.4`. */
export function createSlug(text: string): string {
  const words = foldText(text)
    .normalize("NFC")
    .replace(/'/g, "")
    .match(/(?:\d\.(?=\d)|[\p{L}\p{M}\p{N}])+/gu);
  return [...(words ?? []).join("-")]
    .slice(0, MAX_SLUG_LENGTH)
    .join("")
    .replace(/[-.]$/, "");
}

/** For a file that documents link to. Zip tools on Windows can garble any other character. */
export function createAsciiSlug(text: string): string {
  return createSlug(foldText(text).replace(/[^ -~]/g, " "));
}

export function getExtension(fileName: string): string {
  return /\.[a-z0-9]{1,12}$/.exec(fileName.toLowerCase())?.[0] ?? "";
}

export type NameAllocator = (
  slug: string,
  id: string,
  extension?: string,
) => string;

/** Gives out the names of one directory. A slug that is empty, reserved or taken gets its record's id. */
export function createNameAllocator(): NameAllocator {
  const takenNames = new Set<string>();
  return (slug, id, extension = "") => {
    const stem = WINDOWS_DEVICE_NAME.test(slug) ? slug.replace(".", "-") : slug;
    const name =
      ["", id.slice(0, SHORT_ID_LENGTH), id]
        .map(suffix => [stem, suffix].filter(Boolean).join("-"))
        .filter(base => base !== "" && !WINDOWS_DEVICE_NAME.test(base))
        .map(base => base + extension)
        // Upper case, because file systems compare that form.
        .find(candidate => !takenNames.has(candidate.toUpperCase())) ??
      `${id}_${extension}`;
    takenNames.add(name.toUpperCase());
    return name;
  };
}

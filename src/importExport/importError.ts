export type ImportErrorCode =
  | "emptyFile"
  | "fileTooLarge"
  | "tooManyEntries"
  | "notUtf8"
  | "unknownFormat"
  | "workbook"
  | "damagedArchive"
  | "unsupportedArchive"
  | "unsafePath"
  | "expandsTooMuch"
  | "notAnExport"
  | "newerFormat"
  | "invalidJson"
  | "invalidFrontMatter"
  | "nestedTooDeeply"
  | "brokenQuotes"
  | "truncatedTable"
  | "noRows";

export interface ImportErrorDetails {
  path?: string;
  line?: number;
  rowNumber?: number;
  limit?: number;
}

/** A file, or one file of an archive, that cannot be read. The UI has a message for each `code`. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: ImportErrorDetails = {},
  ) {
    super(`Import refused with code ${code}: ${JSON.stringify(details)}`);
  }
}

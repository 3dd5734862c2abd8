export interface CaptureOptions {
  /** The directory that holds `eu/`, `us/` and `live/`. */
  capturesDirectory: string;
  /** An EMA workbook to use instead of the newest captured one. */
  emaTableFile?: string;
}

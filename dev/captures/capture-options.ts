export interface CaptureOptions {
  /** The directory that holds `eu/`, `us/` and `live/`. */
  capturesDirectory: string;
  /** EMA's table, as xlsx or JSON, to use instead of the newest captured one. */
  emaTableFile?: string;
}

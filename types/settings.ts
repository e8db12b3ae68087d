export type CoordFormat = "decimal" | "dms";

export interface Settings {
  observerDefault: string;
  coordFormat: CoordFormat;
  photoQuality: number;
  crashReports: boolean;
}

import Papa from "papaparse";
import { PARAMETER_KEYS } from "@/constants/parameters";
import { decimalText } from "@/utils/decimal";
import { describeProblem } from "@/utils/problems";
import type { ExportRecord } from "./record";

const BYTE_ORDER_MARK = "\uFEFF";
const LINE_END = "\r\n";

type Cell = string | number | null;
type Column = [header: string, read: (record: ExportRecord, decimalSign: string) => Cell];
type PlainField = {
  [Field in keyof ExportRecord]: ExportRecord[Field] extends Cell ? Field : never;
}[keyof ExportRecord];

const plain = (field: PlainField): Column => [field, (record) => record[field]];

/** The order is part of the format: add new columns at the end. */
const COLUMNS: Column[] = [
  ...(["id", "name", "date", "observer", "status", "totalScore", "category"] as const).map(plain),
  ...PARAMETER_KEYS.map((key): Column => {
    if (key !== "woodySpecies") return plain(key);
    return [key, (record) => record[key].map(({ scientificName }) => scientificName).join("; ")];
  }),
  ["woodySpeciesCount", (record) => record.woodySpecies.length || null],
  [
    "problemSpecies",
    (record, sign) => record.problemSpecies.map((row) => describeProblem(row, sign)).join("; "),
  ],
  ["problemSpeciesCount", (record) => record.problemSpecies.length],
  ...[...PARAMETER_KEYS, "problemSpecies" as const].map((key): Column => [
    `points_${key}`,
    (record) => record.points[key],
  ]),
  ...(["lat", "lon", "accuracyM", "locationSource"] as const).map(plain),
  ["photos", (record) => record.photos.map(({ fileName }) => fileName).join("; ")],
  ["primaryPhoto", (record) => record.photos.find(({ isPrimary }) => isPrimary)?.fileName ?? null],
  ...(["notes", "createdAt", "updatedAt", "maxScore", "rulesVersion"] as const).map(plain),
  ["invalidFields", (record) => record.invalidFields.join("; ")],
  [
    "invalidText",
    (record) =>
      Object.entries(record.invalidText)
        .map(([field, typed]) => `${field}: ${typed}`)
        .join("; "),
  ],
];

function cellText(cell: Cell, decimalSign: string): string {
  if (typeof cell === "number") return decimalText(cell).replace(".", decimalSign);
  const oneLine = (cell ?? "").replace(/\r\n|[\t-\r\u0085\u2028\u2029]/g, " ");
  // Not Papa's escapeFormulae, which would also turn "-8,5" into text.
  return /^\s*[=+\-@]/.test(oneLine) ? `'${oneLine}` : oneLine;
}

const line = (cells: string[]): string => Papa.unparse([cells], { delimiter: "\t" }) + LINE_END;

export const TXT_HEADER = BYTE_ORDER_MARK + line(COLUMNS.map(([header]) => header));

export const txtLine = (record: ExportRecord, decimalSign: string): string =>
  line(COLUMNS.map(([, read]) => cellText(read(record, decimalSign), decimalSign)));

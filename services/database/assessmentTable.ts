import type { SQLiteBindValue } from "expo-sqlite";
import { CHOICE_FIELDS, MEASURE_FIELDS } from "@/constants/parameters";
import type { Assessment } from "@/types/assessment";
import type { Score } from "@/types/scoring";
import { ExplainedError } from "@/utils/failures";
import { reviewAssessment } from "@/utils/review";
import { childListPair, replaceChildList } from "./childTables";
import { jsonPairs, type Sql } from "./sql";

const EDITED_COLUMNS = [
  "name",
  "date",
  "observer",
  "notes",
  "status",
  "updatedAt",
  ...MEASURE_FIELDS,
  ...CHOICE_FIELDS,
  "lat",
  "lon",
  "accuracyM",
  "locationSource",
] as const;
export const WRITTEN_COLUMNS = [...EDITED_COLUMNS, "totalScore", "category"];

// Photos are written apart from these: a photo that fails must leave the record unchanged.
export const EDITED_LISTS = ["woodySpecies", "problemSpecies"] as const;

const INSERT = `INSERT INTO Assessment (id, createdAt, ${WRITTEN_COLUMNS.join(", ")})
  VALUES (?, ?, ${WRITTEN_COLUMNS.map(() => "?").join(", ")})`;

// The cached totalScore and category are never read back.
const SELECT = `
  SELECT json_group_array(json_object(
    ${jsonPairs(["id", "createdAt", ...EDITED_COLUMNS])},
    ${childListPair("woodySpecies")},
    ${childListPair("problemSpecies")},
    ${childListPair("photos")}
  ) ORDER BY date DESC, createdAt DESC, id DESC)
  FROM Assessment a WHERE id IN (SELECT value FROM json_each(?))`;

export const deletedError = (): Error => new ExplainedError("This assessment has been deleted.");

export const writtenValues = (
  assessment: Assessment,
  { total, category }: Score,
): SQLiteBindValue[] => [...EDITED_COLUMNS.map((column) => assessment[column]), total, category];

export async function insertAssessment(sql: Sql, assessment: Assessment): Promise<void> {
  const values = writtenValues(assessment, reviewAssessment(assessment).score);
  await sql.run(INSERT, assessment.id, assessment.createdAt, ...values);
  for (const list of EDITED_LISTS)
    await replaceChildList(sql, assessment.id, list, assessment[list]);
}

/** Newest first. */
export const selectAssessments = async (sql: Sql, ids: readonly string[]): Promise<Assessment[]> =>
  (await sql.json<Assessment[]>(SELECT, JSON.stringify(ids))) ?? [];

export async function selectAssessment(sql: Sql, id: string): Promise<Assessment> {
  const [assessment] = await selectAssessments(sql, [id]);
  if (!assessment) throw deletedError();
  return assessment;
}

export const touchAssessment = (sql: Sql, id: string): Promise<void> =>
  sql.run("UPDATE Assessment SET updatedAt = ? WHERE id = ?", new Date().toISOString(), id);

/** Its species, problem species and photo rows go with it. */
export const deleteAssessmentRows = (sql: Sql, id: string): Promise<void> =>
  sql.run("DELETE FROM Assessment WHERE id = ?", id);

import { randomUUID } from "expo-crypto";
import type { Assessment } from "@/types/assessment";
import { blankAssessment, copyAssessment } from "@/utils/assessments";
import {
  deleteAssessmentRows,
  insertAssessment,
  selectAssessment,
} from "./database/assessmentTable";
import type { Database } from "./database/connection";
import { markLoose, sweepLooseFiles } from "./photos/looseFiles";

export async function createAssessment(database: Database, observer: string): Promise<string> {
  const draft = blankAssessment(randomUUID(), new Date(), observer);
  await database.write((sql) => insertAssessment(sql, draft), draft.id);
  return draft.id;
}

export const readAssessment = (database: Database, id: string): Promise<Assessment> =>
  database.read((sql) => selectAssessment(sql, id));

export async function duplicateAssessment(database: Database, id: string): Promise<string> {
  const copy = copyAssessment(await readAssessment(database, id), randomUUID, new Date());
  await database.write((sql) => insertAssessment(sql, copy), copy.id);
  return copy.id;
}

/** The rows go in one transaction, then the photo files. */
export async function deleteAssessment(database: Database, id: string): Promise<void> {
  await database.write(async (sql) => {
    const { photos } = await selectAssessment(sql, id);
    await deleteAssessmentRows(sql, id);
    for (const { fileName } of photos) await markLoose(sql, fileName);
  }, id);
  await sweepLooseFiles(database);
}

// A save is one statement, made atomic by a trigger. BEGIN to COMMIT is up to seven trips to
// the database, and during fast typing each trip waits behind a key.
import type { Assessment } from "@/types/assessment";
import type { Score } from "@/types/scoring";
import { deletedError, EDITED_LISTS, WRITTEN_COLUMNS, writtenValues } from "./assessmentTable";
import { deleteChildRows, insertChildRows } from "./childTables";
import type { Sql } from "./sql";

const COLUMNS = ["id", ...WRITTEN_COLUMNS, ...EDITED_LISTS];
const NO_SUCH_ASSESSMENT = "no such assessment";

// A list that has not changed is passed as null.
const replaceLists = EDITED_LISTS.map(
  (list) => `
    ${deleteChildRows(list, "NEW.id")} AND NEW.${list} IS NOT NULL;
    ${insertChildRows(list, "NEW.id", `NEW.${list}`)};`,
);

/** Run once for each connection. Nothing of it is stored in the file. */
export const SAVE_EDIT_SETUP = `
  PRAGMA temp_store = MEMORY;
  CREATE TEMP VIEW IF NOT EXISTS Edit AS SELECT ${COLUMNS.map((name) => `NULL AS ${name}`).join(", ")};
  CREATE TEMP TRIGGER IF NOT EXISTS SaveEdit INSTEAD OF INSERT ON Edit BEGIN
    SELECT RAISE(ABORT, '${NO_SUCH_ASSESSMENT}')
      WHERE NOT EXISTS (SELECT 1 FROM Assessment WHERE id = NEW.id);
    UPDATE Assessment SET ${WRITTEN_COLUMNS.map((name) => `${name} = NEW.${name}`).join(", ")}
      WHERE id = NEW.id;
    ${replaceLists.join("")}
  END`;

const SAVE = `INSERT INTO Edit VALUES (${COLUMNS.map(() => "?").join(", ")})`;

/** Only ever updates, so a late save cannot bring back a deleted record. */
export async function saveEdit(
  sql: Sql,
  next: Assessment,
  score: Score,
  stored: Assessment,
): Promise<void> {
  const lists = EDITED_LISTS.map((list) =>
    next[list] === stored[list] ? null : JSON.stringify(next[list]),
  );
  await sql
    .run(SAVE, next.id, ...writtenValues(next, score), ...lists)
    .catch((failure: unknown) => {
      throw String(failure).includes(NO_SUCH_ASSESSMENT) ? deletedError() : failure;
    });
}

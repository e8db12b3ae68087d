// A file and its row cannot change in one transaction. So a file is marked "loose" before it is
// written and as its row is deleted, and whatever is still marked gets swept, even after a crash.
import { Mutex } from "async-mutex";
import noop from "lodash/noop";
import type { Database } from "@/services/database/connection";
import type { Sql } from "@/services/database/sql";
import { deletePhoto } from "./files";

/** Held while a marked file waits for its row, so that no sweep takes it. */
export const sweepLock = new Mutex();

export const markLoose = (sql: Sql, fileName: string): Promise<void> =>
  sql.run("INSERT OR IGNORE INTO LooseFile VALUES (?)", fileName);

export const unmarkLoose = (sql: Sql, fileName: string): Promise<void> =>
  sql.run("DELETE FROM LooseFile WHERE fileName = ?", fileName);

/** Never rejects: what it cannot remove stays marked for the next sweep. */
export const sweepLooseFiles = (database: Database): Promise<void> =>
  sweepLock
    .runExclusive(async () => {
      const marked = await database.read((sql) =>
        sql.json<string[]>("SELECT json_group_array(fileName) FROM LooseFile"),
      );
      for (const fileName of marked ?? []) {
        await deletePhoto(fileName);
        await database.write((sql) => unmarkLoose(sql, fileName));
      }
    })
    .catch(noop);

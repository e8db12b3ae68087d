// Real SQLite (sql.js) behind the part of expo-sqlite's interface that the app uses.
import initSqlJs from "sql.js";

const engine = initSqlJs();

export async function openSqlite(bytes?: Uint8Array) {
  const db = new (await engine).Database(bytes);
  const sqlite = {
    /** Runs before every statement. It may wait or throw. */
    intercept: (_source: string): unknown => undefined,
    /** Statements that bypass `intercept`. */
    rows(source: string, params: unknown[] = []) {
      const [{ columns, values } = { columns: [], values: [] }] = db.exec(source, params);
      return values.map((row) => Object.fromEntries(columns.map((name, i) => [name, row[i]])));
    },
    /** The file as it is on disk: an open transaction is lost, as in a crash. */
    bytes(): Uint8Array {
      const bytes = db.export();
      db.exec("PRAGMA foreign_keys = ON");
      return bytes;
    },
    async execAsync(source: string) {
      await sqlite.intercept(source);
      db.exec(source);
    },
    async prepareAsync(source: string) {
      db.prepare(source).free();
      return {
        async executeAsync(params: unknown[]) {
          await sqlite.intercept(source);
          const rows = sqlite.rows(source, params);
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      };
    },
  };
  return sqlite;
}

export type Sqlite = Awaited<ReturnType<typeof openSqlite>>;

import type {
  SQLiteBindValue,
  SQLiteDatabase,
  SQLiteExecuteAsyncResult,
  SQLiteStatement,
} from "expo-sqlite";
import noop from "lodash/noop";

export interface Sql {
  script(source: string): Promise<void>;
  run(source: string, ...params: SQLiteBindValue[]): Promise<void>;
  /** Parses the query's single cell as JSON: one value crosses the bridge instead of many rows. */
  json<T>(source: string, ...params: SQLiteBindValue[]): Promise<T | null>;
}

type JsonRow = Record<string, string>;

export function createSql(connection: SQLiteDatabase): Sql {
  // Statements stay prepared: runAsync's own clean-up hides the real error in a browser.
  const statements = new Map<string, SQLiteStatement>();

  async function execute(
    source: string,
    params: SQLiteBindValue[],
  ): Promise<SQLiteExecuteAsyncResult<JsonRow>> {
    const statement = statements.get(source) ?? (await connection.prepareAsync(source));
    statements.set(source, statement);
    try {
      return await statement.executeAsync<JsonRow>(params);
    } catch (failure) {
      statements.delete(source);
      await statement.finalizeAsync().catch(noop);
      throw failure;
    }
  }

  return {
    script: (source) => connection.execAsync(source),
    async run(source, ...params) {
      await execute(source, params);
    },
    async json<T>(source: string, ...params: SQLiteBindValue[]) {
      const [row = {}] = await (await execute(source, params)).getAllAsync();
      return JSON.parse(Object.values(row)[0] ?? "null") as T | null;
    },
  };
}

export async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
  try {
    await sql.script("BEGIN IMMEDIATE");
    const result = await work(sql);
    await sql.script("COMMIT");
    return result;
  } catch (failure) {
    // On a full disk SQLite has rolled back already, and this error would hide the real one.
    await sql.script("ROLLBACK").catch(noop);
    throw failure;
  }
}

/** The arguments of json_object() for columns that keep their names. */
export const jsonPairs = (columns: readonly string[]): string =>
  columns.map((column) => `'${column}', ${column}`).join(", ");

export const jsonFlag = (column: string): string =>
  `'${column}', json(iif(${column}, 'true', 'false'))`;

import { BUNDLED_SPECIES } from "@/constants/woodySpecies";
import type { SpeciesRef } from "@/types/assessment";
import { jsonFlag, jsonPairs, type Sql } from "./sql";

/** A release that changes the bundled list calls this from a new migration. */
export async function replaceSpeciesList(sql: Sql): Promise<void> {
  await sql.run("DELETE FROM SpeciesRef");
  await sql.run(
    `INSERT INTO SpeciesRef (scientificName, commonName, isShrub)
     SELECT value ->> 'scientificName', value ->> 'commonName', value ->> 'isShrub'
     FROM json_each(?)`,
    JSON.stringify(BUNDLED_SPECIES),
  );
}

export const selectSpeciesList = async (sql: Sql): Promise<SpeciesRef[]> =>
  (await sql.json<SpeciesRef[]>(
    `SELECT json_group_array(
       json_object(${jsonPairs(["scientificName", "commonName"])}, ${jsonFlag("isShrub")})
       ORDER BY scientificName
     ) FROM SpeciesRef`,
  )) ?? [];

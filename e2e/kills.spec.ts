import { generateAssessments, databaseWith, seededRandom } from "@/tests/support/generate";
import { writeDatabase } from "./support/storage";
import { expect, queryStored, test } from "./support/test";

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 4);
const GRACE_MS = 150;
// Faster than a held key repeats. With a key in every frame, Chromium withholds SQLite's replies.
const SHORTEST_GAP_MS = 20;
const ALPHABET = "abcdefghijklmnopqrstuvwxyz";

// Notes rewrite one long row. A problem entry rewrites rows in two tables.
const TARGETS = [
  { step: "step-1", field: "field-notes" },
  { step: "step-5", field: "field-problemName" },
];

test(`${ROUNDS} kills at random moments lose nothing that was saved or typed ${GRACE_MS} ms before`, async ({
  app,
}) => {
  test.setTimeout(60_000 + ROUNDS * 20_000);
  const random = seededRandom(Number(process.env.KILL_SEED ?? 7));
  const stored = generateAssessments(60).filter(({ problemSpecies }) => problemSpecies.length > 1);
  const [{ id, name }] = stored;
  await writeDatabase(app.device, await databaseWith(stored));
  const untouched = `SELECT (SELECT json_group_array(notes || updatedAt) FROM Assessment WHERE id != '${id}') AS others,
    (SELECT count(*) FROM WoodySpecies) AS woody, (SELECT count(*) FROM ProblemSpecies) AS problems`;
  const before = await queryStored(app, untouched);

  for (let round = 0; round < ROUNDS; round++) {
    const { step, field } = TARGETS[round % TARGETS.length];
    const openField = async () => {
      await app.device.openApp();
      await app.editEdge(name);
      await app.tap(step);
      return app.id(field).first();
    };
    const input = await openField();
    const start = field === "field-notes" ? `${round} `.repeat(1500) : `${round} `;
    await input.fill(start);
    await app.saved();

    let shownAsSaved = start;
    await app.page.exposeFunction("reportSaved", (text) => (shownAsSaved = text));
    await input.evaluate((element) => {
      const state = document.querySelector("[data-testid=save-state]")!;
      new MutationObserver(
        () => state.textContent === "Saved" && reportSaved(element.value),
      ).observe(state, {
        subtree: true,
        childList: true,
        characterData: true,
      });
    });

    const kill = await app.device.armKill();
    const keyTimes: number[] = [];
    let typed = start;
    let killedAt = 0;
    const killed = new Promise((resume) => setTimeout(resume, 200 + random() * 1200)).then(() => {
      killedAt = Date.now();
      return kill();
    });
    const gapMs = SHORTEST_GAP_MS + random() * 30;
    while (!killedAt && keyTimes.length < 180) {
      const key = ALPHABET[keyTimes.length % ALPHABET.length];
      typed += key;
      await app.page.keyboard.press(key).catch(() => {});
      keyTimes.push(Date.now());
      await new Promise((resume) => setTimeout(resume, gapMs));
    }
    await killed;

    await app.device.boot();
    const survived = await (await openField()).inputValue();
    const promised = start.length + keyTimes.filter((time) => time < killedAt - GRACE_MS).length;
    expect(survived, `round ${round}`).toBe(typed.slice(0, survived.length));
    expect(survived.length, `round ${round}, shown as saved`).toBeGreaterThanOrEqual(
      shownAsSaved.length,
    );
    expect(survived.length, `round ${round}, typed in time`).toBeGreaterThanOrEqual(promised);
    expect(await queryStored(app, "PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(await queryStored(app, untouched)).toEqual(before);
  }
});

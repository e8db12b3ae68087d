import { test as base, expect } from "@playwright/test";
import { openSqlite } from "@/tests/support/sqlite";
import { Device, type DeviceOptions } from "./browser";
import { Driver } from "./driver";
import { readDatabase } from "./storage";

/** Every test also checks that nothing was requested beyond localhost and that no page threw. */
export const test = base.extend<{ phone: DeviceOptions; app: Driver }>({
  phone: [{}, { option: true }],
  async app({ phone }, run) {
    const device = await new Device(phone).boot();
    await device.openApp();
    await run(new Driver(device));
    await device.dispose();
    const outside = device.requests.filter(
      (url) =>
        !url.startsWith("data:") && !url.replace(/^blob:/, "").startsWith(`${device.origin}/`),
    );
    expect({ outside, pageErrors: device.pageErrors }).toEqual({ outside: [], pageErrors: [] });
  },
});

/** Closes the app and runs a query on its database file. */
export const queryStored = async ({ device }: Driver, source: string) =>
  (await openSqlite(await readDatabase(device))).rows(source);

export { expect };

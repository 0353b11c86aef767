import "fake-indexeddb/auto";

import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createMemoryRecordStores } from "@minutewell/dev/memory/memoryRecordStores";
import {
  afterAll,
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  vi,
} from "vitest";

import { openNodeDatabase } from "../../testing/sqliteDatabase";
import { createRecordStores as createSqliteStores } from "./recordStores";
import { createRecordStores as createDexieStores } from "./recordStores.web";

const folder = mkdtempSync(join(tmpdir(), "minutewell-"));
afterAll(() => rmSync(folder, { recursive: true }));

vi.mock("expo-sqlite", () => ({
  openDatabaseAsync: async (name) => openNodeDatabase(join(folder, name)),
  deleteDatabaseAsync: async (name) => rmSync(join(folder, name)),
}));

const row = (key, ...indexKeys) => ({ key, value: { key }, indexKeys });
const keysOf = (values) => values.map((value) => value?.key);
const everything = { above: "", below: "~" };

describe.each([
  ["SQLite", createSqliteStores],
  ["Dexie", createDexieStores],
  ["memory", createMemoryRecordStores],
])("the %s record store", (kind, createStores) => {
  const stores = createStores();
  let store;

  beforeEach(async () => {
    store = await stores.open("contract");
    await store.write([
      row("a", "x 3"),
      row("b", "x 1", "y 1"),
      row("c", "x 2"),
    ]);
  });

  afterEach(async () => {
    await store.close();
    await stores.destroy("contract");
  });

  it("gets values in the order asked, with gaps", async () => {
    expect(keysOf(await store.get(["c", "none", "a"]))).toEqual([
      "c",
      undefined,
      "a",
    ]);
  });

  it.each([1, 150])(
    "gets many keys, of which one in %i is stored",
    async (step) => {
      const keys = Array.from({ length: 301 }, (_, place) => `k${900 - place}`);
      const stored = keys.map((key, place) => (place % step ? undefined : key));
      await store.write(stored.filter(Boolean).map((key) => row(key)));
      expect(keysOf(await store.get(keys))).toEqual(stored);
    },
  );

  it("keeps a value exactly", async () => {
    const value = { text: `日本語 😀 "'\\ \n); --`, list: [1.5, null, false] };
    await store.write([{ key: "d", value, indexKeys: [] }]);
    expect(await store.get(["d"])).toEqual([value]);
  });

  it("ranges by index key with open bounds, either way, up to a limit", async () => {
    const range = { above: "x 1", below: "y 1" };
    expect(keysOf(await store.range(range))).toEqual(["c", "a"]);
    expect(
      keysOf(await store.range({ ...range, descending: true, limit: 1 })),
    ).toEqual(["a"]);
    expect(await store.range({ above: "y", below: "x" })).toEqual([]);
  });

  it("scans by own key", async () => {
    expect(keysOf(await store.scan({ above: "a", below: "z" }))).toEqual([
      "b",
      "c",
    ]);
  });

  it("drops the old index keys of replaced and deleted rows", async () => {
    await store.write([row("b", "z 1")], ["a"]);
    expect(keysOf(await store.range(everything))).toEqual(["c", "b"]);
  });

  it.skipIf(kind === "memory")("writes all or nothing", async () => {
    const unstorable = { key: "e", value: [1n, () => {}], indexKeys: [] };
    await expect(store.write([row("d"), unstorable], ["a"])).rejects.toThrow();
    expect(keysOf(await store.scan(everything))).toEqual(["a", "b", "c"]);
  });

  it("keeps rows until destroyed, apart from other stores", async () => {
    const other = await stores.open("other");
    expect(await other.scan(everything)).toEqual([]);
    await other.close();

    await store.close();
    store = await stores.open("contract");
    expect(await store.scan(everything)).toHaveLength(3);

    await store.close();
    await stores.destroy("contract");
    await stores.destroy("never-opened");
    store = await stores.open("contract");
    expect(await store.scan(everything)).toEqual([]);
  });
});

import type { KeyRange } from "@minutewell/domain/record/indexKeys";

export type StoreRow = {
  key: string;
  /** Anything that JSON can hold. */
  value: unknown;
  /** Further keys that `range` finds the row under; no two rows share one. */
  indexKeys: string[];
};

export type StoreRange = KeyRange & { descending?: boolean; limit?: number };

/** One profile's rows on this device. Keys are ASCII. */
export type RecordStore = {
  /** Values in the order of the keys, `undefined` where there is none. */
  get(keys: readonly string[]): Promise<unknown[]>;
  /** Values in the order of their index keys. */
  range(range: StoreRange): Promise<unknown[]>;
  /** Values in the order of their own keys. */
  scan(range: StoreRange): Promise<unknown[]>;
  /** All or nothing. A key appears at most once in a call. */
  write(puts: readonly StoreRow[], deletes?: readonly string[]): Promise<void>;
  close(): Promise<void>;
};

export type RecordStores = {
  /** Creates or migrates the store as needed. */
  open(name: string): Promise<RecordStore>;
  /** Deletes a closed store. */
  destroy(name: string): Promise<void>;
};

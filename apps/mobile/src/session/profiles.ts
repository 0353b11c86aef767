import type { KeyValueStore } from "@minutewell/ports/keyValueStore";

const KEY = "profiles";

/** Where someone's records are on this device, and who they are in them. */
export type Profile = { storeName: string; personId: string };

/** Kept as one value, so that a store passes from a local user to an account in one write. */
export type Profiles = {
  /** Not in use from a sign-in until "Use without account" is chosen again. */
  local?: Profile & { inUse: boolean };
  account?: Profile & { userId: string };
  /** A store that is given up, until it has been erased. */
  discarded?: string;
};

export async function readProfiles(
  keyValues: KeyValueStore,
): Promise<Profiles> {
  return JSON.parse((await keyValues.getItem(KEY)) ?? "{}");
}

export function writeProfiles(
  keyValues: KeyValueStore,
  profiles: Profiles,
): Promise<void> {
  const json = JSON.stringify(profiles);
  return json === "{}"
    ? keyValues.removeItem(KEY)
    : keyValues.setItem(KEY, json);
}

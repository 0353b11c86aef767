import { useElapsed } from "../../hooks/useElapsed";
import { useOpenCount } from "./useOpenCount";

const FIRST_SCREEN = 250;

/** Keeps the first open items of both sides read, so that Action items opens without waiting for the store. */
export function OpenItemsKeeper(): null {
  const enabled = useElapsed(FIRST_SCREEN);
  useOpenCount("iOwe", enabled);
  useOpenCount("owedToMe", enabled);
  return null;
}

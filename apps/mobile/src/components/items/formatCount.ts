import { COUNT_LIMIT } from "../../repositories/itemRepository";

export function formatCount(count: number): string {
  return count < COUNT_LIMIT ? String(count) : `${COUNT_LIMIT - 1}+`;
}

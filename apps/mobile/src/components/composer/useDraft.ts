import type { StoreApi } from "zustand";

import { useKeptStore } from "../../hooks/useKeptStore";

export const entryKinds = ["note", "decision", "item"] as const;

export type Draft = {
  kind: (typeof entryKinds)[number];
  text: string;
  /** The topic it was begun under. Until then it follows the timer. */
  under: { topicId: string | null } | null;
  /** Null stands for the user. */
  ownerId: string | null;
  dueDate: string | null;
};

export const blankDraft: Draft = {
  kind: "note",
  text: "",
  under: null,
  ownerId: null,
  dueDate: null,
};

/** What is being written for a meeting. It stays on this device until it is added. */
export function useDraft(meetingId: string): StoreApi<Draft> {
  return useKeptStore(`draft/${meetingId}`, blankDraft);
}

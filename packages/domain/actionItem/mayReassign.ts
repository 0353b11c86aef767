import type { ActionItem } from "./actionItemSchema";

export function mayReassign(
  { creatorId, ownerId }: Pick<ActionItem, "creatorId" | "ownerId">,
  isMe: (personId: string) => boolean,
): boolean {
  return isMe(creatorId) || isMe(ownerId);
}

import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import type { ReactNode } from "react";

import { usePerson } from "../people/usePerson";
import { ItemLine } from "./ItemLine";
import { useItemLineKit } from "./useItemLineKit";

/** An item inside its meeting. The caption follows the owner's name. */
export function ItemRow(props: {
  item: ActionItem;
  caption?: string;
}): ReactNode {
  const owner = usePerson(props.item.ownerId) ?? undefined;
  return <ItemLine {...props} owner={owner} kit={useItemLineKit()} />;
}

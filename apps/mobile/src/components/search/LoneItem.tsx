import type { ReactNode } from "react";

import { useRecords } from "../../hooks/useRecords";
import { readItemDetails } from "../../repositories/itemRepository";
import { LinkedItemRow } from "../items/LinkedItemRow";
import { useItemLineKit } from "../items/useItemLineKit";

/** An item whose first meeting cannot be opened is dealt with here, as in the list of items. */
export function LoneItem({ id }: { id: string }): ReactNode {
  const kit = useItemLineKit();
  const { data } = useRecords(["loneItem", id], async (reader) => {
    const item = await reader.get("actionItem", id);
    return readItemDetails(reader, item ? [item] : []);
  });
  return data?.[0] && <LinkedItemRow {...data[0]} kit={kit} />;
}

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type ReactNode, type Ref, useState } from "react";

import { useWorkspace } from "../../session/WorkspaceContext";
import { RestWhileCovered } from "./RestWhileCovered";

// Long enough for the rows in view to be painted, and over before a thumb can scroll.
const HEAD_START = 100;
const UNANCHORED = { disabled: true };

type Props<Row> = FlashListProps<Row> & {
  ref?: Ref<FlashListRef<Row>>;
  /** Keeps the rows in view still as others come above them, so a new first row lands out of sight. */
  anchored?: boolean;
};

/** Draws only the rows in view, and those near it once the first have read their facts. */
export function LongList<Row>({
  anchored,
  onLoad,
  ...props
}: Props<Row>): ReactNode {
  const { queries } = useWorkspace();
  const [drawsAhead, setDrawsAhead] = useState(false);

  return (
    <RestWhileCovered>
      <FlashList
        {...props}
        // Otherwise the first tap only closes the keyboard, in a row's dialog too.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={anchored ? undefined : UNANCHORED}
        drawDistance={drawsAhead ? 250 : 0}
        onLoad={async (info) => {
          onLoad?.(info);
          await queries.settled();
          setTimeout(() => setDrawsAhead(true), HEAD_START);
        }}
      />
    </RestWhileCovered>
  );
}

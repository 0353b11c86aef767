import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { useTextScale } from "../../hooks/useTextScale";

type Props = ViewProps & {
  /** The width that it needs with text of the usual size. */
  needs?: number;
};

/** The words of a wrapping row. They take the free width, and a line of their own once large text needs it. */
export function RowBody({ needs = 96, className, ...props }: Props): ReactNode {
  return (
    <View
      className={clsx("shrink grow", className)}
      style={{ flexBasis: needs * useTextScale() }}
      {...props}
    />
  );
}

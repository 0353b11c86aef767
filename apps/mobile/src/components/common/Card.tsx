import { clsx } from "clsx";
import { Children, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={clsx(
        "overflow-hidden rounded-[16px] border border-line bg-card",
        className,
      )}
      {...props}
    />
  );
}

/** A card with a line between its children. */
export function ListCard({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, place) => (
          <View
            key={row.key}
            className={clsx("border-line", place > 0 && "border-t")}
          >
            {row}
          </View>
        ))}
    </Card>
  );
}

type SliceProps = ViewProps & { first: boolean; last: boolean };

/** One row's share of a card, for long lists that render row by row. */
export function CardSlice({
  first,
  last,
  className,
  ...props
}: SliceProps): ReactNode {
  return (
    <View
      className={clsx(
        "overflow-hidden border-x border-t border-line bg-card",
        first && "rounded-t-[16px]",
        last && "rounded-b-[16px] border-b",
        className,
      )}
      {...props}
    />
  );
}

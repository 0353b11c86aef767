import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

type Props = Omit<ListRowProps, "onPress"> & {
  checked: boolean;
  onChange(checked: boolean): unknown;
};

export function CheckRow({ checked, onChange, ...props }: Props): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-label={props.title}
      selected={checked}
      onPress={() => onChange(!checked)}
      leading={
        <Icon
          icon={checked ? SquareCheck : Square}
          tone={checked ? "accent" : "muted"}
          size={22}
        />
      }
      {...props}
    />
  );
}

import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";
import type { TextTone } from "./tones";

type Props = TouchableProps & {
  icon: LucideIcon;
  label: string;
  tone?: TextTone;
  outlined?: boolean;
  /** A quieter icon in the same target, for rows. */
  small?: boolean;
};

export function IconButton({
  icon,
  label,
  tone,
  outlined,
  small,
  className,
  ...props
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        "items-center justify-center rounded-[14px]",
        outlined ? "h-12 w-12 border border-line bg-card" : "h-11 w-11",
        className,
      )}
      {...props}
    >
      <Icon icon={icon} tone={tone} size={small ? 18 : outlined ? 20 : 22} />
    </Touchable>
  );
}

import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Text, View } from "react-native";

const STACK_SIZE = 4;

function initialsOf(name: string): string {
  const [first = "", ...others] = name.split(" ");
  return [first, others.at(-1) ?? ""]
    .map((word) => [...word][0] ?? "")
    .join("")
    .toUpperCase();
}

function Disc({
  text,
  className,
}: {
  text: string;
  className?: string;
}): ReactNode {
  return (
    <View
      aria-hidden
      className={clsx(
        "h-7 w-7 items-center justify-center rounded-full bg-accent-tint",
        className,
      )}
    >
      <Text
        allowFontScaling={false}
        className="text-[10px] font-bold text-accent"
      >
        {text}
      </Text>
    </View>
  );
}

/** Decoration: say the name in text beside it. */
export function Avatar({ name }: { name: string }): ReactNode {
  return <Disc text={initialsOf(name)} />;
}

export function AvatarStack({
  people,
}: {
  people: readonly { id: string; name: string }[];
}): ReactNode {
  const overlap = "-mr-1 border border-card";
  return (
    <View className="flex-row pr-1">
      {people.slice(0, STACK_SIZE).map(({ id, name }) => (
        <Disc key={id} text={initialsOf(name)} className={overlap} />
      ))}
      {people.length > STACK_SIZE && (
        <Disc text={`+${people.length - STACK_SIZE}`} className={overlap} />
      )}
    </View>
  );
}

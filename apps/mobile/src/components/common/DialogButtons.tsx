import type { ComponentProps, ReactNode } from "react";

import { Button } from "./Button";

type Props = Record<"dismiss" | "main", ComponentProps<typeof Button>>;

/** A dialog's footer: the way out, then the main action. */
export function DialogButtons({ dismiss, main }: Props): ReactNode {
  return (
    <>
      <Button variant="secondary" className="grow" {...dismiss} />
      <Button className="grow" {...main} />
    </>
  );
}

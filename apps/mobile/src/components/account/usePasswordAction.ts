import { ApiError } from "@minutewell/protocol/apiError";
import type { Path, UseFormReturn } from "react-hook-form";

import { useDescribeFailure } from "../../hooks/useDescribeFailure";
import { useSubmit } from "../../hooks/useSubmit";

/** Submits a form that the current password must confirm. Other faults become its root error. */
export function usePasswordAction<Values extends { password: string }>(
  form: UseFormReturn<Values>,
  action: (values: Values) => Promise<void>,
): () => Promise<void> {
  const describe = useDescribeFailure();

  function showInForm(error: unknown): void {
    const isWrong = error instanceof ApiError && error.code === "wrongPassword";
    form.setError(
      isWrong ? ("password" as Path<Values>) : "root",
      { message: describe(error) },
      { shouldFocus: isWrong },
    );
  }

  return useSubmit(form, (values) => action(values).catch(showInForm));
}

import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useSingleFlight } from "./useSingleFlight";

/** Submits a form once, however its button and Return are pressed meanwhile. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (values: Output) => unknown,
): () => Promise<void> {
  return useSingleFlight(form.handleSubmit(onValid)).run;
}

import { zodResolver } from "@hookform/resolvers/zod";
import type { Editor } from "@minutewell/domain/change/editor";
import { kpiFormSchema, type TypedKpi } from "@minutewell/domain/kpi/kpiForm";
import type { KpiDefinition } from "@minutewell/domain/kpi/kpiSchema";
import { formatDecimal } from "@minutewell/domain/number/formatDecimal";
import { type UseFormReturn, useForm } from "react-hook-form";

import { useFormats } from "../../../contexts/FormatsContext";
import { useCommand } from "../../../hooks/useCommand";
import { useGoBack } from "../../../hooks/useGoBack";
import { useSubmit } from "../../../hooks/useSubmit";
import { useLeaveGuard } from "../../common/useLeaveGuard";

export type KpiFormOptions = {
  initial: Partial<KpiDefinition>;
  save(editor: Editor, kpi: KpiDefinition): Promise<unknown>;
};

export function useKpiForm({ initial, save }: KpiFormOptions): {
  form: UseFormReturn<TypedKpi, unknown, KpiDefinition>;
  set(field: keyof TypedKpi, value: TypedKpi[keyof TypedKpi]): void;
  submit(): Promise<void>;
} {
  const { locale, currency } = useFormats();
  const run = useCommand();
  const goBack = useGoBack();
  const typed = (target?: string): string =>
    target ? formatDecimal(target, locale) : "";

  const form = useForm({
    resolver: zodResolver(kpiFormSchema(locale)),
    defaultValues: {
      name: initial.name ?? "",
      valueType: initial.valueType ?? "number",
      currency: initial.currency ?? currency ?? "USD",
      yellowTarget: typed(initial.yellowTarget),
      greenTarget: typed(initial.greenTarget),
      higherIsBetter: initial.higherIsBetter ?? true,
    },
  });
  const { isDirty, isSubmitted } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);

  const submit = useSubmit(form, async (kpi) => {
    if (!(await run((editor) => save(editor, kpi)))) return;
    allowLeaving();
    goBack();
  });

  return {
    form,
    submit,
    // These fields are judged together, so mending one may clear another's error.
    set(field, value) {
      form.setValue(field, value, { shouldDirty: true });
      if (isSubmitted) void form.trigger();
    },
  };
}

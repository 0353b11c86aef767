import { limits } from "@minutewell/domain/limits";
import { createInstance, type i18n } from "i18next";

import { resources } from "./resources";

declare module "i18next" {
  // biome-ignore lint/style/useConsistentTypeDefinitions: only an interface can be augmented
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof resources;
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: "en",
    resources: { en: resources },
    defaultNS: "common",
    initAsync: false,
    // Values are plain text; whatever writes HTML escapes the whole sentence.
    interpolation: { escapeValue: false, defaultVariables: { limits } },
  });
  return instance;
}

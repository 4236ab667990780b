import { createInstance, type i18n as I18n } from "i18next";
import { RESOURCES, type Language } from "./resources";

export type LanguagePreference = Language | "system";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: (typeof RESOURCES)["en"];
  }
}

function isSupportedLanguage(code: string): code is Language {
  return code in RESOURCES;
}

export function selectLanguage(
  preference: LanguagePreference,
  systemLanguageTags: readonly string[],
): Language {
  if (preference !== "system") return preference;
  return (
    systemLanguageTags.map((tag) => tag.replace(/-.*/, "").toLowerCase()).find(isSupportedLanguage) ?? "en"
  );
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

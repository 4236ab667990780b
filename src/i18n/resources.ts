import * as common from "./translations/common";
import * as connection from "./translations/connection";
import * as profiles from "./translations/profiles";
import * as scenes from "./translations/scenes";
import * as startup from "./translations/startup";
import * as tabs from "./translations/tabs";
import * as validation from "./translations/validation";

export type Language = "en" | "es";

function collectTranslations(language: Language) {
  return {
    common: common[language],
    connection: connection[language],
    profiles: profiles[language],
    scenes: scenes[language],
    startup: startup[language],
    tabs: tabs[language],
    validation: validation[language],
  };
}

export const RESOURCES = {
  en: { translation: collectTranslations("en") },
  es: { translation: collectTranslations("es") },
};

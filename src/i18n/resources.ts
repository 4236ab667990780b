import * as audio from "./translations/audio";
import * as cameras from "./translations/cameras";
import * as check from "./translations/check";
import * as common from "./translations/common";
import * as connection from "./translations/connection";
import * as cues from "./translations/cues";
import * as discovery from "./translations/discovery";
import * as lock from "./translations/lock";
import * as obsTools from "./translations/obsTools";
import * as output from "./translations/output";
import * as profiles from "./translations/profiles";
import * as projectors from "./translations/projectors";
import * as scenes from "./translations/scenes";
import * as settings from "./translations/settings";
import * as sharing from "./translations/sharing";
import * as slides from "./translations/slides";
import * as startup from "./translations/startup";
import * as tabs from "./translations/tabs";
import * as validation from "./translations/validation";

export type Language = "en" | "es";

function collectTranslations(language: Language) {
  return {
    audio: audio[language],
    cameras: cameras[language],
    check: check[language],
    common: common[language],
    connection: connection[language],
    cues: cues[language],
    discovery: discovery[language],
    lock: lock[language],
    obsTools: obsTools[language],
    output: output[language],
    profiles: profiles[language],
    projectors: projectors[language],
    scenes: scenes[language],
    settings: settings[language],
    sharing: sharing[language],
    slides: slides[language],
    startup: startup[language],
    tabs: tabs[language],
    validation: validation[language],
  };
}

export const RESOURCES = {
  en: { translation: collectTranslations("en") },
  es: { translation: collectTranslations("es") },
};

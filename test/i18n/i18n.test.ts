import { expect, it } from "vitest";
import { createI18n, selectLanguage } from "../../src/i18n";
import { formatLastConnected } from "../../src/i18n/formatters";
import { RESOURCES } from "../../src/i18n/resources";

function listPlaceholders(translations) {
  if (typeof translations === "string") return (translations.match(/{{.*?}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(translations).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

it("has the same keys and placeholders in Spanish as in English", () => {
  expect(listPlaceholders(RESOURCES.es)).toEqual(listPlaceholders(RESOURCES.en));
});

it.each([
  ["system", ["fr-FR", "es-MX"], "es"],
  ["system", ["de-DE"], "en"],
  ["en", ["es-ES"], "en"],
])("resolves the preference %s with system languages %j to %s", (preference, tags, expectedLanguage) => {
  expect(selectLanguage(preference, tags)).toBe(expectedLanguage);
});

it.each([
  [new Date(2027, 0, 10, 10, 2), /^Connected yesterday at 10:02/],
  [new Date(2027, 0, 3), /^Connected Jan 3$/],
  [new Date(2026, 11, 24), /^Connected Dec 24, 2026$/],
])("describes a last connection, case %#", (date, expectedText) => {
  expect(formatLastConnected(createI18n("en").t, "en", date.toISOString(), new Date(2027, 0, 11, 9))).toMatch(
    expectedText,
  );
});

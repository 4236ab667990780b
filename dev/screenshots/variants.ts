import type { Language } from "../../src/i18n/resources";

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number; left?: number; right?: number };
  colorScheme: "light" | "dark";
  language: Language;
}

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const LANDSCAPE_PHONE = {
  viewport: { width: 844, height: 390 },
  insets: { top: 0, bottom: 21, left: 47, right: 47 },
};
const TABLET = { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } };
const PORTRAIT_TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

export const VARIANTS: Variant[] = [
  { name: "small-light", ...SMALL_PHONE, colorScheme: "light", language: "es" },
  { name: "small-dark", ...SMALL_PHONE, colorScheme: "dark", language: "en" },
  { name: "phone-light", ...PHONE, colorScheme: "light", language: "en" },
  { name: "phone-dark", ...PHONE, colorScheme: "dark", language: "en" },
  { name: "landscape-dark", ...LANDSCAPE_PHONE, colorScheme: "dark", language: "en" },
  { name: "tablet-light", ...PORTRAIT_TABLET, colorScheme: "light", language: "es" },
  { name: "tablet-dark", ...TABLET, colorScheme: "dark", language: "en" },
];

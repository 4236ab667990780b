import type { TFunction } from "i18next";

export function formatLastConnected(t: TFunction, locale: string, isoTime: string | null, now: Date): string {
  if (isoTime === null) return t("profiles.neverConnected");
  const date = new Date(isoTime);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  const time = date.toLocaleTimeString(locale, { hour: "numeric", minute: "2-digit" });
  if (date.toDateString() === now.toDateString()) return t("profiles.connectedToday", { time });
  if (date.toDateString() === yesterday.toDateString()) return t("profiles.connectedYesterday", { time });
  const year = date.getFullYear() === now.getFullYear() ? undefined : "numeric";
  return t("profiles.connectedOn", {
    date: date.toLocaleDateString(locale, { day: "numeric", month: "short", year }),
  });
}

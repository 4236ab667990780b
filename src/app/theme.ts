import { createContext, useContext } from "react";

/** The same in both themes: broadcast colours, and whatever is drawn on a picture or the program bar. */
const FIXED_COLORS = {
  programBorder: "#e8312f",
  programBadge: "#d91f26",
  previewBorder: "#25b35c",
  previewBadge: "#17803f",
  neutralBadge: "#4f4841",
  onBadge: "#ffffff",
  meterSafe: "#25b35c",
  meterLoud: "#f5a81c",
  meterClipping: "#e8312f",
  thumb: "#ffffff",
  picture: "#0b0908",
  scrim: "rgba(8, 6, 4, 0.6)",
  shadow: "rgba(0, 0, 0, 0.28)",
  selection: "rgba(190, 115, 70, 0.35)",
  transparent: "transparent",
};

const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  canvas: "#f6f0e6",
  card: "#fffbf5",
  control: "#eee6da",
  text: "#1f1914",
  textMuted: "#695e53",
  divider: "#e0d5c7",
  accent: "#9c5330",
  onAccent: "#fffbf5",
  danger: "#c8161f",
  dangerFill: "#fce6e3",
  healthy: "#17703b",
  healthyFill: "#e0f0e2",
  warning: "#855400",
  warningFill: "#fdecc4",
  programBar: "#221b15",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  canvas: "#14110e",
  card: "#1f1b17",
  control: "#2e2822",
  text: "#f7eee4",
  textMuted: "#bfb2a4",
  divider: "#3d342b",
  accent: "#e3996b",
  onAccent: "#24140c",
  danger: "#ff6b61",
  dangerFill: "#3d1e1b",
  healthy: "#55d688",
  healthyFill: "#1a3022",
  warning: "#ffc24a",
  warningFill: "#3a2d10",
  programBar: "#2e2822",
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** A status colour and the fill that it is legible on. */
export const TONES = {
  danger: { color: "danger", fill: "dangerFill" },
  warning: { color: "warning", fill: "warningFill" },
  healthy: { color: "healthy", fill: "healthyFill" },
  neutral: { color: "textMuted", fill: "control" },
} as const satisfies Record<string, { color: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

export const GAP = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const PROGRAM_BAR_HEIGHT = 60;
export const MOTION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.4;
/** From this window width the tabs become a side rail. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;
/** Below this window height, as on a phone in landscape, screens use their low layouts. */
export const TALL_LAYOUT_MIN_HEIGHT = 500;
/** Forms and single-column lists are centred at this width on large screens. */
export const MAX_CONTENT_WIDTH = 640;

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

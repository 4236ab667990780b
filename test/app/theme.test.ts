import { PALETTES, TONES } from "../../src/app/theme";

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_PAIRS = [
  ...["text", "textMuted", "accent", "danger", "healthy", "warning"].flatMap((color) =>
    ["canvas", "card", "control"].map((fill) => ({ color, fill })),
  ),
  ...Object.values(TONES),
  { color: "onAccent", fill: "accent" },
  ...["programBadge", "previewBadge", "neutralBadge"].map((fill) => ({ color: "onBadge", fill })),
];

test.each(["light", "dark"])("every text colour of the %s theme has a contrast of 4.5", (themeName) => {
  const palette = PALETTES[themeName];
  expect(TEXT_PAIRS.filter(({ color, fill }) => getContrast(palette[color], palette[fill]) < 4.5)).toEqual(
    [],
  );
});

import sharp from "sharp";
import type { Variant } from "./variants";

const MARGIN = 16;
const SHEET_ASPECT_RATIO = 4 / 3;

/** Lays screenshots out in a grid at half size, which is one pixel per point. */
export async function writeContactSheet(
  screenshotPaths: string[],
  { width, height }: Variant["viewport"],
  outputPath: string,
): Promise<void> {
  const idealColumnCount = Math.sqrt((screenshotPaths.length * SHEET_ASPECT_RATIO * height) / width);
  const columnCount = Math.min(screenshotPaths.length, Math.ceil(idealColumnCount));
  const rowCount = Math.ceil(screenshotPaths.length / columnCount);
  const layers = await Promise.all(
    screenshotPaths.map(async (screenshotPath, index) => ({
      input: await sharp(screenshotPath).resize(width).toBuffer(),
      left: MARGIN + (index % columnCount) * (width + MARGIN),
      top: MARGIN + Math.floor(index / columnCount) * (height + MARGIN),
    })),
  );
  const create = {
    width: MARGIN + columnCount * (width + MARGIN),
    height: MARGIN + rowCount * (height + MARGIN),
    channels: 3,
    background: "#8d867c",
  } as const;
  await sharp({ create }).composite(layers).toFile(outputPath);
}

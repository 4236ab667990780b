import sharp from "sharp";

const MARGIN = 16;
const MAX_ROW_WIDTH = 2200;

/** Lays screenshots out in rows at half size, which is one pixel per point. */
export async function writeContactSheet(screenshotPaths: string[], outputPath: string): Promise<void> {
  const layers: sharp.OverlayOptions[] = [];
  let left = MARGIN;
  let top = MARGIN;
  let sheetWidth = 0;
  let sheetHeight = 0;
  for (const screenshotPath of screenshotPaths) {
    const metadata = await sharp(screenshotPath).metadata();
    const width = metadata.width / 2;
    if (left + width > MAX_ROW_WIDTH) [left, top] = [MARGIN, sheetHeight];
    layers.push({ input: await sharp(screenshotPath).resize(width).toBuffer(), left, top });
    left += width + MARGIN;
    sheetWidth = Math.max(sheetWidth, left);
    sheetHeight = Math.max(sheetHeight, top + metadata.height / 2 + MARGIN);
  }
  const create = { width: sheetWidth, height: sheetHeight, channels: 3, background: "#8d867c" } as const;
  await sharp({ create }).composite(layers).toFile(outputPath);
}

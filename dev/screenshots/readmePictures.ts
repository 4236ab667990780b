import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { PROJECT_DIRECTORY } from "../expoCli";
import { getScreenshotPath } from "./paths";

const README_PICTURE_DIRECTORY = path.join(PROJECT_DIRECTORY, "docs/screenshots");
const MAX_WIDTH = 1600;

const README_PICTURES = {
  control: getScreenshotPath("phone-dark", "tour-control"),
  audio: getScreenshotPath("phone-light", "tour-audio"),
  output: getScreenshotPath("phone-dark", "tour-output"),
  cameras: getScreenshotPath("phone-light", "tour-cameras"),
  slides: getScreenshotPath("phone-dark", "tour-slides"),
  projectors: getScreenshotPath("phone-light", "tour-projectors"),
  tablet: getScreenshotPath("tablet-dark", "tour-control"),
};

/** Compresses screenshots of the "tour" scenario into docs/screenshots. */
export async function writeReadmePictures(): Promise<void> {
  await mkdir(README_PICTURE_DIRECTORY, { recursive: true });
  for (const [name, screenshotPath] of Object.entries(README_PICTURES)) {
    await sharp(screenshotPath)
      .resize({ width: MAX_WIDTH, withoutEnlargement: true })
      .jpeg({ quality: 76, mozjpeg: true })
      .toFile(path.join(README_PICTURE_DIRECTORY, `${name}.jpg`));
  }
}

import path from "node:path";
import { PROJECT_DIRECTORY } from "../expoCli";

export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist/screenshots");

export function getScreenshotPath(variantName: string, screenshotName: string): string {
  return path.join(OUTPUT_DIRECTORY, variantName, `${screenshotName}.png`);
}

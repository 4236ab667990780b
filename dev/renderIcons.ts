import path from "node:path";
import sharp from "sharp";
import { PROJECT_DIRECTORY } from "./expoCli";
import { runCommand } from "./runCommand";

/** A seat that sends a signal, centred on a 1024 px canvas. */
function drawMark(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="none" stroke="#fffbf5"
             stroke-width="60" stroke-linecap="round" stroke-linejoin="round">
    <path d="M300 318a300 300 0 0 1 424 0M394 412a167 167 0 0 1 236 0"/>
    <rect x="400" y="486" width="224" height="176" rx="56" fill="#fffbf5" stroke="none"/>
    <path d="M330 620v64a40 40 0 0 0 40 40h284a40 40 0 0 0 40-40v-64M410 730v70M614 730v70"/>
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="copper" x2="0" y2="1"><stop stop-color="#bd6c41"/><stop offset="1" stop-color="#884526"/></linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#copper)"/>`;
}

const ICONS = {
  "icon.png": drawBackground(0) + drawMark(1.05),
  "splash-icon.png": drawBackground(230) + drawMark(1.05),
  // Android crops an adaptive icon to its central two thirds.
  "adaptive-icon.png": drawMark(0.7),
};

runCommand(async () => {
  for (const [fileName, content] of Object.entries(ICONS)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
    await sharp(Buffer.from(svg))
      .png()
      .toFile(path.join(PROJECT_DIRECTORY, "assets", fileName));
  }
});

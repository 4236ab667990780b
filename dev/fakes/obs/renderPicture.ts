import path from "node:path";
import sharp from "sharp";

export const STAGE_SIZE = { width: 1920, height: 1080 };

/** A 16:9 region of stage.svg. It is clamped to the stage. */
export interface StageView {
  left: number;
  top: number;
  width: number;
}

export interface TitleCard {
  lines: string[];
  colors: [start: string, end: string];
}

export type Picture = StageView | TitleCard;

let stagePixels: Promise<Buffer> | null = null;

function clamp(value: number, maximum: number): number {
  return Math.round(Math.max(0, Math.min(maximum, value)));
}

async function cropStage(view: StageView): Promise<sharp.Sharp> {
  stagePixels ??= sharp(path.join(__dirname, "stage.svg")).removeAlpha().raw().toBuffer();
  const width = Math.max(16, clamp(view.width, STAGE_SIZE.width));
  const height = Math.round((width * 9) / 16);
  const left = clamp(view.left, STAGE_SIZE.width - width);
  const top = clamp(view.top, STAGE_SIZE.height - height);
  return sharp(await stagePixels, { raw: { ...STAGE_SIZE, channels: 3 } }).extract({
    left,
    top,
    width,
    height,
  });
}

function drawTitleCard({ lines, colors }: TitleCard): sharp.Sharp {
  const texts = lines.map((line, index) => {
    const escapedLine = line.replace(/[<&]/g, (character) => `&#${character.charCodeAt(0)};`);
    return `<text x="320" y="${198 + (index - (lines.length - 1) / 2) * 60}">${escapedLine}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360">
    <linearGradient id="fill" x2="1" y2="1"><stop stop-color="${colors[0]}"/><stop offset="1" stop-color="${colors[1]}"/></linearGradient>
    <rect width="640" height="360" fill="url(#fill)"/>
    <g fill="#fff" font-family="Inter, sans-serif" font-size="48" font-weight="600" text-anchor="middle">${texts.join("")}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

export async function renderJpeg(picture: Picture, width: number, quality: number): Promise<Buffer> {
  const image = "lines" in picture ? drawTitleCard(picture) : await cropStage(picture);
  return image
    .resize(width, Math.round((width * 9) / 16))
    .jpeg({ quality })
    .toBuffer();
}

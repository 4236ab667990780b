import { readField, RequestFailure, type RequestHandler } from "./module";
import { renderJpeg, type Picture } from "./renderPicture";

const DEFAULT_WIDTH = 1280;
const DEFAULT_QUALITY = 75;

export interface PictureModule {
  handlers: Record<string, RequestHandler>;
  /** `getPicture` is called for each screenshot. A source without one shows its name. */
  setPicture(sourceName: string, getPicture: () => Picture): void;
}

export function createPictureModule(
  hasSource: (sourceName: string) => boolean,
  renderPicture = renderJpeg,
): PictureModule {
  const pictureGetters = new Map<string, () => Picture>();
  return {
    setPicture: (sourceName, getPicture) => void pictureGetters.set(sourceName, getPicture),
    handlers: {
      async GetSourceScreenshot(fields) {
        const sourceName = readField(fields, "sourceName", "string");
        const imageFormat = readField(fields, "imageFormat", "string");
        if (!hasSource(sourceName)) throw new RequestFailure(600);
        if (imageFormat !== "jpg" && imageFormat !== "jpeg") throw new RequestFailure(400);
        const picture = pictureGetters.get(sourceName)?.() ?? {
          lines: [sourceName],
          colors: ["#3b4a63", "#1d2433"],
        };
        const width = Number(fields.imageWidth ?? DEFAULT_WIDTH);
        const jpeg = await renderPicture(
          picture,
          width,
          Number(fields.imageCompressionQuality ?? DEFAULT_QUALITY),
        );
        // OBS repeats the requested format name, even the non-standard "jpg".
        return { imageData: `data:image/${imageFormat};base64,${jpeg.toString("base64")}` };
      },
    },
  };
}

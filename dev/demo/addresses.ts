export const DEMO_HOST = "127.0.0.1";
export const DEMO_OBS_PASSWORD = "demo-password";

export const DEMO_PORTS = {
  preview: 8081,
  relay: 8082,
  obs: 4455,
  slides: 4316,
  proPresenter: 1025,
  firstCamera: 12591,
  firstProjector: 4352,
};

export const PREVIEW_URL = `http://localhost:${DEMO_PORTS.preview}`;
export const PREVIEW_ORIGINS = [PREVIEW_URL, `http://${DEMO_HOST}:${DEMO_PORTS.preview}`];

/** Adds a media source that plays a sine of amplitude 0.125 (-18 dB). Works on the stand-in and on real OBS. */
export function createAudioInput(obs, inputName: string, sceneName = "Welcome") {
  return obs.execute("CreateInput", {
    sceneName,
    inputName,
    inputKind: "ffmpeg_source",
    inputSettings: { is_local_file: false, input: "sine=frequency=440", input_format: "lavfi" },
  });
}

export function createVideoInput(obs, inputName: string) {
  return obs.execute("CreateInput", { sceneName: "Welcome", inputName, inputKind: "color_source_v3" });
}

export function createFilter(obs, sourceName: string, filterName: string) {
  return obs.execute("CreateSourceFilter", { sourceName, filterName, filterKind: "gain_filter" });
}

/** Adds an audio input for each name, and returns `obs`. */
export async function addAudioInputs(obs, inputNames = ["Pulpit Mic", "Desktop Audio"]) {
  for (const inputName of inputNames) await createAudioInput(obs, inputName);
  return obs;
}

export async function getVolumeDb(obs, inputName: string) {
  return (await obs.execute("GetInputVolume", { inputName })).inputVolumeDb;
}

export async function getFilterStates(obs, sourceName: string) {
  const { filters } = await obs.execute("GetSourceFilterList", { sourceName });
  return filters.map(({ filterName, filterEnabled }) => [filterName, filterEnabled]);
}

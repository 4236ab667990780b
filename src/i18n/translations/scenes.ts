export const en = {
  heading: "Scenes",
  badge: { program: "PROGRAM", preview: "PREVIEW" },
  tile: { idle: "Scene {{name}}", program: "Scene {{name}}, program", preview: "Scene {{name}}, preview" },
  picture: { program: "Program picture, {{name}}", preview: "Preview picture, {{name}}" },
  pictureHint: "Opens the picture full screen",
  previewHint: "Turn on Studio to preview a scene before it goes on program.",
  studio: "Studio",
  studioMode: "Studio mode",
  transition: "Transition",
  loading: "Loading scenes…",
  emptyTitle: "No scenes to show",
  emptyMessage: "Add a scene in OBS and it appears here.",
};

export const es: typeof en = {
  heading: "Escenas",
  badge: { program: "PROGRAMA", preview: "PREVIO" },
  tile: { idle: "Escena {{name}}", program: "Escena {{name}}, programa", preview: "Escena {{name}}, previo" },
  picture: { program: "Imagen de programa, {{name}}", preview: "Imagen de previo, {{name}}" },
  pictureHint: "Abre la imagen a pantalla completa",
  previewHint: "Activa Estudio para ver una escena antes de sacarla a programa.",
  studio: "Estudio",
  studioMode: "Estudio",
  transition: "Transición",
  loading: "Cargando escenas…",
  emptyTitle: "No hay escenas que mostrar",
  emptyMessage: "Añade una escena en OBS y aparecerá aquí.",
};

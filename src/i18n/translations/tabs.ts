export const en = {
  Control: "Control",
  Audio: "Audio",
  Output: "Output",
  Cameras: "Cameras",
  Slides: "Slides",
  Projectors: "Projectors",
  Settings: "Settings",
};

export const es: typeof en = {
  Control: "Control",
  Audio: "Audio",
  Output: "Salida",
  Cameras: "Cámaras",
  Slides: "Láminas",
  Projectors: "Proyectores",
  Settings: "Ajustes",
};

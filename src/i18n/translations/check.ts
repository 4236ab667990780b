export const en = { title: "Pre-service check" };

export const es: typeof en = { title: "Revisión previa" };

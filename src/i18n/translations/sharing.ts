export const en = { shareVenue: "Share venue" };

export const es: typeof en = { shareVenue: "Compartir sede" };

import type { IconName } from "../../components/Icon";
import type { ItemKind } from "../../protocols/slides/types";

export const ITEM_ICONS: Record<ItemKind, IconName> = {
  song: "musical-notes-outline",
  scripture: "book-outline",
  images: "images-outline",
  media: "film-outline",
  other: "albums-outline",
};

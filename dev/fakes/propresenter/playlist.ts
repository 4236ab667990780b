export interface ProPresenterSlide {
  text: string;
  label?: string;
  enabled?: boolean;
  /** A JPEG. */
  thumbnail?: Buffer;
}

/** Names double as UUIDs. */
export interface ProPresenterDocument {
  name: string;
  /** Slides by group name, in stored order. */
  groups: Record<string, ProPresenterSlide[]>;
  /** Group names by arrangement name. */
  arrangements?: Record<string, string[]>;
  libraryArrangement?: string;
}

export interface PlaylistEntry {
  document: ProPresenterDocument;
  /** Without one, the entry plays the stored order. */
  arrangement?: string;
}

export function buildId(name: string, index = 0): object {
  return { uuid: name, name, index };
}

export function listCues({ document, arrangement = "" }: PlaylistEntry): ProPresenterSlide[] {
  const groupNames = document.arrangements?.[arrangement] ?? Object.keys(document.groups);
  return groupNames.flatMap((groupName) => document.groups[groupName] ?? []);
}

/** `isLegacy` omits the fields that the official OpenAPI file lacks. */
export function describePresentation(document: ProPresenterDocument, isLegacy: boolean): object {
  const groups = Object.entries(document.groups).map(([name, slides]) => ({
    uuid: isLegacy ? undefined : name,
    name,
    slides: slides.map(({ text, label = "", enabled = true }) => ({ enabled, text, label, notes: "" })),
  }));
  const arrangements = Object.entries(document.arrangements ?? {}).map(([name, groupNames], index) => ({
    id: buildId(name, index),
    groups: groupNames,
  }));
  return {
    id: buildId(document.name),
    groups,
    ...(!isLegacy && { arrangements, current_arrangement: document.libraryArrangement ?? "" }),
  };
}

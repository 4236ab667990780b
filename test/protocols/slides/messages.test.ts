import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseLiveItem, parsePushState } from "../../../src/protocols/openlp/messages";
import { matchSlides } from "../../../src/protocols/propresenter/arrangement";
import { parseCue, parsePlaylistItem, parsePresentation } from "../../../src/protocols/propresenter/messages";
import { UnexpectedValueError } from "../../../src/shared/json";

describe("OpenLP messages", () => {
  it.each(["http://127.0.0.1:9/slide.png", "file:///slide.png", "data:image/svg+xml;base64,AAAA"])(
    "drop the picture address %s",
    (img) => {
      expect(parseLiveItem({ id: "a", slides: [{ img }] }).item.slides[0].pictureUri).toBeNull();
    },
  );

  it("reject more than 2000 slides", () => {
    expect(() => parseLiveItem({ id: "a", slides: Array(2001).fill({}) })).toThrow("at most 2000");
  });

  it("reject an oversized frame", () => {
    expect(() => parsePushState(new ArrayBuffer(20_000))).toThrow("at most 16384 bytes");
  });
});

describe("matching a ProPresenter cue", () => {
  const presentation = parsePresentation({
    presentation: { id: { uuid: "song" }, groups: [{ slides: [{ text: "One\rtwo" }, { text: "Three" }] }] },
  });

  function buildPosition(cueOverrides = {}, current = "One two") {
    const cue = { presentationId: "song", title: "", index: 0, cueCount: 2, ...cueOverrides };
    return { cue, playlistItem: null, texts: { current, next: null } };
  }

  it("ignores differences in whitespace", () => {
    expect(matchSlides(presentation, buildPosition())).toHaveLength(2);
  });

  it.each([
    ["presentation", buildPosition({ presentationId: "other" })],
    ["count", buildPosition({ cueCount: 5 })],
    ["index", buildPosition({ index: 2, cueCount: null })],
    ["text", buildPosition({}, "Three")],
  ])("fails when the %s disagrees", (_name, position) => {
    expect(matchSlides(presentation, position)).toBeNull();
  });
});

it.each([
  ["slides", parseLiveItem],
  ["presentation_index", parseCue],
  ["presentation", parsePlaylistItem],
  ["presentation", parsePresentation],
])("arbitrary JSON in %s parses or fails with UnexpectedValueError, case %#", (fieldName, parse) => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      try {
        parse({ id: "a", [fieldName]: value });
      } catch (error) {
        expect(error).toBeInstanceOf(UnexpectedValueError);
      }
    }),
    { seed: 1 },
  );
});

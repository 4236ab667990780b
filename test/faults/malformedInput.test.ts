import { describe, expect, it } from "vitest";
import { parseCameraFields, parseShotLabel, toCameraFields } from "../../src/features/cameras/form";
import { parseCueFields, toCueFields } from "../../src/features/cues/form";
import { verifyCredential } from "../../src/features/lock/storage";
import { parseProfileFields, toProfileFields } from "../../src/features/profiles/form";
import { saveProfile } from "../../src/features/profiles/storage";
import { parseProjectorFields, toProjectorFields } from "../../src/features/projectors/form";
import { containsLink, parseLink } from "../../src/features/sharing/links";
import { parseAddress } from "../../src/shared/validation/address";
import { parseName } from "../../src/shared/validation/name";
import { buildProfile } from "../support/builders";
import { buildSharedVenue, buildVenueLink } from "../support/sharedVenue";
import { buildCamera } from "../support/testCamera";
import { createTestDevice, nodeCryptography } from "../support/testDevice";
import { buildProjector } from "../support/testProjector";

const VERY_LONG_TEXT = "a".repeat(1_000_000);

const parseVenue = (overrides) =>
  parseProfileFields({ ...toProfileFields(buildProfile()), ...overrides }, []);
const parseCamera = (overrides) => parseCameraFields({ ...toCameraFields(buildCamera()), ...overrides }, []);
const parseProjector = (overrides) =>
  parseProjectorFields({ ...toProjectorFields(buildProjector()), ...overrides }, []);
const parseCue = (overrides) =>
  parseCueFields({ ...toCueFields({ steps: [{ type: "wait", durationMs: 500 }] }), ...overrides }, []);

describe("a host", () => {
  it.each([
    ["full-width characters", "１９２．１６８．１．２０：４４５６"],
    ["ideographic full stops", "192。168。1。20:4456"],
    ["Arabic-Indic digits and separators", "١٩٢٫١٦٨٫١٫٢٠:٤٤٥٦"],
    ["Persian digits", "۱۹۲.۱۶۸.۱.۲۰:۴۴۵۶"],
    ["Devanagari digits", "१९२.१६८.१.२०:४४५६"],
    ["decimal commas", "192,168,1,20:4456"],
    ["direction marks", "\u202a192.168.1.20\u200e:4456\u202c"],
    ["a byte order mark and zero-width spaces", "\ufeff192.\u200b168.\u200d1.20:4456\u00a0"],
    ["angle brackets", "<http://192.168.1.20:4456/>"],
    ["quotation marks", "“192.168.1.20:4456”"],
    ["the full stop of a sentence", "192.168.1.20:4456."],
    ["a login in the URL", "http://admin:p@ss@192.168.1.20:4456/index.html"],
    ["a missing colon in the scheme", "http//192.168.1.20:4456"],
    ["a missing slash in the scheme", "HTTP:/192.168.1.20:4456"],
  ])("is read with %s", (_name, host) => {
    expect(parseAddress({ host, port: "" }, 4455).value).toEqual({ host: "192.168.1.20", port: 4456 });
  });

  it("is read with a typographic dash", () => {
    expect(parseAddress({ host: "Stream–PC.local", port: "" }, 4455).value.host).toBe("stream-pc.local");
  });

  it("does not take the port of a camera's video link", () => {
    expect(parseCamera({ host: "rtsp://192.168.1.20:554/1", port: "" }).value.port).toBe(52381);
  });

  it.each([
    ["only invisible characters", "\u200b\u200e", "validation.hostRequired"],
    ["a letter for a digit", "192.168.1.2O", "validation.ipInvalid"],
    ["two ports in a URL", "http://stream-pc:80:4316", "validation.hostInvalid"],
    ["an accent", "cámara.local", "validation.hostNotAscii"],
    ["an IPv6 URL", "http://[fe80::1]:4316/", "validation.ipv6Unsupported"],
    ["a venue link", buildVenueLink(), "validation.venueLinkAsHost"],
    ["very long text", VERY_LONG_TEXT, "validation.addressTooLong"],
  ])("is refused with %s", (_name, host, expectedError) => {
    expect(parseAddress({ host, port: "" }, 4455).errors).toEqual({ host: expectedError });
  });

  it("for slides is absent when it has only invisible characters", () => {
    expect(parseVenue({ slideHost: " \u200b" }).value.slideHost).toBeNull();
  });
});

describe("a number", () => {
  it.each(["４４５６", "٤٤٥٦", "\u200e4456\n", ":4456", "4,456", "4.456", "4\u202f456"])(
    "%j is port 4456",
    (port) => {
      expect(parseAddress({ host: "stream-pc", port }, 4455).value.port).toBe(4456);
    },
  );

  it.each(["44,5", "4456,0", "44 56", "0x50"])("%j is not a port", (port) => {
    expect(parseAddress({ host: "stream-pc", port }, 4455).errors).toEqual({
      port: "validation.portInvalid",
    });
  });

  it.each(["２", "٢", " 02\u200b"])("%j is camera address 2", (address) => {
    expect(parseCamera({ address }).value.address).toBe(2);
  });

  it.each(["１２３４", "١٢٣٤", "1234 "])("%j is the PIN that the keypad enters as 1234", (lockPin) => {
    expect(parseVenue({ lockPin, lockPinConfirmation: "1234" }).value.lockPin).toBe("1234");
  });
});

describe.each([
  ["venue", parseVenue],
  ["camera", parseCamera],
  ["projector", parseProjector],
  ["cue", parseCue],
])("a %s name", (_kind, parseFields) => {
  it("loses invisible characters and extra spaces", () => {
    expect(parseFields({ name: "\u202e Sa\u00adla\u0000\u00a0\n Norte\u200b " }).value.name).toBe(
      "Sala Norte",
    );
  });

  it.each([
    ["only invisible characters", "\u200b \u200d\ufe0f", "validation.nameRequired"],
    ["very long text", VERY_LONG_TEXT, "validation.nameTooLong"],
  ])("is refused with %s", (_name, name, expectedError) => {
    expect(parseFields({ name }).errors.name).toBe(expectedError);
  });
});

describe("a name", () => {
  it.each(["👩‍🎤 Band", "❤️ Kids", "می‌خواهم", "第１会堂"])("%s is kept as typed", (name) => {
    expect(parseName(name, []).value).toBe(name);
  });

  it.each(["ＣＡＭ １", "Cam\u200d 1", "cam1\u200b"])("%j is taken by Cam 1", (name) => {
    expect(parseName(name, ["Cam 1"]).error).toBe("validation.nameTaken");
  });
});

describe("a shot label", () => {
  it("counts a letter and its combining accent as one character", () => {
    expect(parseShotLabel("e\u0301".repeat(16)).value).toBe("é".repeat(16));
  });

  it("is absent when it has only invisible characters", () => {
    expect(parseShotLabel("\u200b\u2060").value).toBeNull();
  });
});

describe("a credential", () => {
  it.each([
    ["password", parseVenue, "secret\u200b"],
    ["slidePassword", parseVenue, "secret\n"],
    ["password", parseProjector, "\u202asecret"],
  ])("in %s is refused with an invisible character, case %#", (fieldName, parseFields, text) => {
    expect(parseFields({ [fieldName]: text }).errors[fieldName]).toBe("validation.credentialInvisible");
  });

  it("loses its invisible characters when it is a user name", () => {
    expect(parseVenue({ slideUsername: "\u200b openlp\n" }).value.slideUsername).toBe("openlp");
  });

  it("keeps its letter case and full-width characters inside a link", () => {
    expect(parseVenue({ host: "OBSWS://Stream-PC:4455/Pａss１\u200b" }).value.password).toBe("Pａss１");
  });

  it("resets the PIN when it is pasted with an invisible character", async () => {
    const { database } = await createTestDevice();
    const profileId = await saveProfile(database, buildProfile({ password: "secret" }));

    expect(await verifyCredential(database, profileId, "password", "secret\u200e")).toBe("accepted");
  });
});

describe("a pasted link", () => {
  it.each([
    ["word joiners and direction marks", buildVenueLink().replace(/.{7}/g, "$&\u2060\u200e")],
    ["the quotation marks of a mail reply", buildVenueLink().replace(/.{1,72}/g, "> $&\r\n")],
    ["very long text before it", `${VERY_LONG_TEXT} ${buildVenueLink()}`],
  ])("to a venue is read with %s", async (_name, text) => {
    expect(containsLink(text)).toBe(true);
    expect(await parseLink(nodeCryptography, text)).toEqual({ kind: "venue", venue: buildSharedVenue() });
  });

  it.each([
    "<obsws://127.0.0.1:4456/Secret>",
    "Use this (obsws://127.0.0.1:4456/Secret), thanks",
    "“obsws://127.0.0.1:4456/Secret”",
    "\u202aobsws:\u200b//127.0.0.1:4456/Sec\u00adret\u202c",
  ])("to OBS is read from %j", async (text) => {
    expect(await parseLink(nodeCryptography, text)).toEqual({
      kind: "obs",
      connectInfo: { host: "127.0.0.1", port: 4456, password: "Secret" },
    });
  });
});

import { describe, expect, it } from "vitest";
import { parseLink } from "../../../src/features/sharing/links";
import { buildSharedVenue, buildVenueLink } from "../../support/sharedVenue";
import { nodeCryptography } from "../../support/testDevice";

/** Links like this one are in users' messages. It must stay readable, so never regenerate it. */
const VERSION_1_LINK =
  "boothless://venue/1/fVNLbtswFLyKMdsyhuRfG-7aBkWN2oZQJ6siC1p8jllTpEBScdvAhypyhFysIGU7chJ0JWg08zicN3qAERWB47OoldaiV9DT36dHA4aN9QEc-eB9P-tn_RwMtXUBfDQajxm8VpK-nnOGOOBFSxzmkwNw48kdTrI1GV3HA4QvhPc76yR4cA0laJn0r_GZLbeFMkekFBU54cF_PByvUDS6VuG189HJeT4YXzIIKR15D54zBCeMbz_Cid2NjMbWyvlQOPIUFk21IpeoyhfCTM09uUASfC20p4heKx2e4dadt40raXGMNlrtpQCFWdYUefmAoU5HtHfw2gbwIYMWK9LgmFEZyBnsb6N7r4KypkvNn6lfrAntcPCLfJBlDEHpAP4hY_hjbQU-yi4nDGRKK5W5A8fo3Qj72zTc2Z9UBuvOwpzR-o0ox88lGI4HL1aYEtmz04jv6m7zxozJ_2bE-KKpsqEzO0tylY2tVKU14FhZu41lC1S3vPC7jry2Fjj2YyrBkUXixoZvysTXNvXU1BR5dHxQ70Tqj2yciHHPPfggy7IOo2oCRRembsJhvZ-Ekb25-hVhP29OLeio7q1uqpe6tq69uSrBDoyrFfjFpCP0JZmoS8_FWRRdVvxlPBhEGW3HeLQw2y7ltGR0Fp7Sybu6dL22FhslJZnp0XBMGVfkt8HWvY-NVBYn0vLoLpFmdkeud71RTuJ2_w8/9cbc9a47";

const venue = buildSharedVenue();
const [camera] = venue.cameras;
const [projector] = venue.projectors;

const parseText = (text: string) => parseLink(nodeCryptography, text);
const parseVenue = (overrides) => parseText(buildVenueLink(buildSharedVenue(overrides)));
const replaceCamera = (overrides) => ({ cameras: [{ ...camera, ...overrides }] });

describe("a venue link", () => {
  it.each([
    ["alone", VERSION_1_LINK],
    ["between spaces and line breaks", ` \n${VERSION_1_LINK}\r\n `],
    ["inside a message", `Here it is: (${VERSION_1_LINK}). See you at 10`],
    ["directly before a word of hexadecimal letters", `${VERSION_1_LINK} added`],
    ["wrapped over several lines", VERSION_1_LINK.replace(/.{13}/g, "$&\r\n")],
    ["with a capital first letter", VERSION_1_LINK.replace("b", "B")],
  ])("of version 1 is read %s", async (_, text) => {
    expect(await parseText(text)).toEqual({ kind: "venue", venue });
  });

  it("is damaged when cut at any length", async () => {
    for (let length = 0; length < VERSION_1_LINK.length; length += 1) {
      expect(await parseText(VERSION_1_LINK.slice(0, length))).toEqual({
        kind: "invalid",
        problem: "damaged",
      });
    }
  });

  it("is damaged when any one character changes", async () => {
    for (const index of VERSION_1_LINK.split("").keys()) {
      const replacement = VERSION_1_LINK[index] === "0" ? "1" : "0";
      const text = VERSION_1_LINK.slice(0, index) + replacement + VERSION_1_LINK.slice(index + 1);
      expect(await parseText(text)).toEqual({ kind: "invalid", problem: "damaged" });
    }
  });

  it("of a later version is reported as newer, whatever follows the version", async () => {
    expect(await parseText("boothless://venue/2/?any")).toEqual({ kind: "invalid", problem: "newerVersion" });
  });

  it.each([
    ["a payload of 32,001 characters", `boothless://venue/1/${"A".repeat(32_001)}/00000000`],
    ["a short payload that expands to 10 MB", buildVenueLink("a".repeat(10_000_000))],
    ["201 cameras", buildVenueLink(buildSharedVenue({ cameras: Array(201).fill(camera) }))],
    ["2,001 hidden scenes", buildVenueLink(buildSharedVenue({ hiddenSceneNames: Array(2001).fill("A") }))],
  ])("is oversized with %s", async (_, link) => {
    expect(await parseText(link)).toEqual({ kind: "invalid", problem: "oversized" });
  });

  it.each([
    ["a blank name", { name: " " }],
    ["an invalid host", { host: "999.1.1.1" }],
    ["port 0", { port: 0 }],
    ["an invalid slide port", { slidePort: 70_000 }],
    ["no cameras field", { cameras: undefined }],
    ["two cameras of one name", { cameras: [camera, camera] }],
    ["an unknown transport", replaceCamera({ transport: "serial" })],
    ["camera address 8", replaceCamera({ address: 8 })],
    ["preset slot 13", replaceCamera({ presets: [{ slot: 13, label: null }] })],
    ["a repeated preset slot", replaceCamera({ presets: [...camera.presets, ...camera.presets] })],
    ["a label of 17 characters", replaceCamera({ presets: [{ slot: 1, label: "a".repeat(17) }] })],
    ["a pan beyond its encoding", replaceCamera({ positions: [{ ...camera.positions[0], pan: 40_000 }] })],
    ["two projectors at one address", { projectors: [projector, { ...projector, name: "Other" }] }],
    ["a cue that starts a stream", { cues: [{ name: "Go", icon: "play", steps: [{ type: "stream" }] }] }],
    ["a hidden name that is not text", { hiddenInputNames: [7] }],
  ])("is damaged with %s", async (_, overrides) => {
    expect(await parseVenue(overrides)).toEqual({ kind: "invalid", problem: "damaged" });
  });

  it("cannot supply a password, a PIN or an id", async () => {
    expect(await parseVenue({ password: "secret", lockPin: "1234", id: "existing" })).toEqual({
      kind: "venue",
      venue,
    });
  });
});

describe("an OBS link", () => {
  it.each([
    ["obsws://127.0.0.1:4456/p%C3%A4ss%2F%20word", 4456, "päss/ word"],
    ["obsws://127.0.0.1:4456", 4456, null],
    ["Use this\n obsws://127.0.0.1/secret \nthanks", 4455, "secret"],
  ])("%j gives port %i and password %j", async (text, port, password) => {
    expect(await parseText(text)).toEqual({
      kind: "obs",
      connectInfo: { host: "127.0.0.1", port, password },
    });
  });

  it.each([
    ["obsws://", "damaged"],
    ["obsws://127.0.0.1:99999", "damaged"],
    ["obsws://127.0.0.1/%E0%A4", "damaged"],
    ["obswss://127.0.0.1", "encrypted"],
  ])("%s is %s", async (text, problem) => {
    expect(await parseText(text)).toEqual({ kind: "invalid", problem });
  });
});

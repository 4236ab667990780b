import fc from "fast-check";
import { expect, it } from "vitest";
import { encodeAbsoluteMove, encodeZoomDirect } from "../../../src/protocols/visca/commands";
import { ViscaReplyError } from "../../../src/protocols/visca/errors";
import { createReplyParser, decodePosition } from "../../../src/protocols/visca/replies";
import { decodeSonyPacket } from "../../../src/protocols/visca/sonyHeader";

const SEEDED = { seed: 52381, numRuns: 500 };

const parseHex = (text) => Uint8Array.from(Buffer.from(text.replaceAll(" ", ""), "hex"));

const replyArbitrary = fc.oneof(
  fc.constant({ bytes: [0x90, 0x41, 0xff], expected: { kind: "ack" } }),
  fc.constant({ bytes: [0xf0, 0x52, 0xff], expected: { kind: "completion" } }),
  fc.nat(0xfe).map((code) => ({ bytes: [0x90, 0x61, code, 0xff], expected: { kind: "error", code } })),
  fc
    .array(fc.nat(0x0f), { minLength: 1, maxLength: 10 })
    .map((data) => ({ bytes: [0x90, 0x50, ...data, 0xff], expected: { kind: "data", data } })),
);

it("finds the same replies wherever the stream is split", () => {
  const property = fc.property(
    fc.array(replyArbitrary),
    fc.integer({ min: 1, max: 20 }),
    (replies, chunkSize) => {
      const stream = replies.flatMap(({ bytes }) => bytes);
      const parseChunk = createReplyParser();
      const parsed = [];
      while (stream.length > 0) parsed.push(...parseChunk(Uint8Array.from(stream.splice(0, chunkSize))));
      expect(parsed).toEqual(replies.map(({ expected }) => expected));
    },
  );
  fc.assert(property, SEEDED);
});

it("recovers from any noise at the next terminator", () => {
  const property = fc.property(fc.uint8Array({ maxLength: 300 }), replyArbitrary, (noise, reply) => {
    const parseChunk = createReplyParser();
    parseChunk(Uint8Array.of(...noise, 0xff));
    expect(parseChunk(Uint8Array.from(reply.bytes))).toEqual([reply.expected]);
  });
  fc.assert(property, SEEDED);
});

it("decodes every position that it can encode", () => {
  const signed = (bitCount) => fc.integer({ min: -(2 ** (bitCount - 1)), max: 2 ** (bitCount - 1) - 1 });
  const buildArbitrary = (encoding, panBits, tiltBits) =>
    fc.record({
      encoding: fc.constant(encoding),
      pan: signed(panBits),
      tilt: signed(tiltBits),
      zoom: fc.nat(0xffff),
    });
  const positions = fc.oneof(
    buildArbitrary("4+4", 16, 16),
    buildArbitrary("5+4", 20, 16),
    buildArbitrary("5+5", 20, 20),
  );
  const property = fc.property(positions, (position) => {
    const panTiltData = encodeAbsoluteMove(position, 1, true).slice(5);
    expect(decodePosition(panTiltData, encodeZoomDirect(position.zoom).slice(3))).toEqual(position);
  });
  fc.assert(property, SEEDED);
});

it("rejects a Sony packet that is truncated anywhere", () => {
  const packet = parseHex("01 11 00 03 00 00 00 01 90 41 FF");
  for (let length = 0; length < packet.length; length += 1) {
    expect(decodeSonyPacket(packet.subarray(0, length))).toBeNull();
  }
});

it("decodes a recorded Sony position reply", () => {
  const packet = decodeSonyPacket(parseHex("01 11 00 0B 00 00 00 04 90 50 0F 0F 0D 05 00 00 00 08 FF"));
  const [{ data }] = createReplyParser()(packet.payload);

  expect(packet.sequenceNumber).toBe(4);
  expect(decodePosition(data, [0, 0, 0, 0])).toEqual({ pan: -43, tilt: 8, zoom: 0, encoding: "4+4" });
});

it.each(["80 38 FF", "88 38 FF", "FF", `90 50 ${"01 ".repeat(40)} FF`])("ignores %s", (message) => {
  expect(createReplyParser()(parseHex(message))).toEqual([]);
});

it.each([
  [
    [0, 0, 0],
    [0, 0, 0, 0],
  ],
  [
    [0, 0, 0, 0, 0, 0, 0, 0x10],
    [0, 0, 0, 0],
  ],
  [[0, 0, 0, 0, 0, 0, 0, 0], [2]],
])("rejects the malformed position %j, %j", (panTiltData, zoomData) => {
  expect(() => decodePosition(panTiltData, zoomData)).toThrow(ViscaReplyError);
});

import { expect, it } from "vitest";
import { parseAddress } from "../../../src/shared/validation/address";

it.each([
  ["192.168.1.20", "", "192.168.1.20", 4455],
  ["  192.168. 1.20\n", " 4456 ", "192.168.1.20", 4456],
  ["192.168.001.020", "", "192.168.1.20", 4455],
  ["Stream-PC.Local.", "", "stream-pc.local", 4455],
  ["stream-pc : 4460", "4455", "stream-pc", 4460],
  ["WS://10.0.0.5:4460/", "", "10.0.0.5", 4460],
  ["http://slides.local:4316/main#stage", "", "slides.local", 4316],
  ["obsws://10.0.0.5:4455/pa:ss?word", "", "10.0.0.5", 4455],
])("reads host %j and port %j as %s:%i", (host, port, expectedHost, expectedPort) => {
  expect(parseAddress({ host, port }, 4455).value).toEqual({ host: expectedHost, port: expectedPort });
});

it.each([
  ["", "validation.hostRequired"],
  ["999.1.1.1", "validation.ipInvalid"],
  ["192.168.1", "validation.ipInvalid"],
  ["stream pc", "validation.hostInvalid"],
  ["user@stream-pc", "validation.hostInvalid"],
  ["fe80::1", "validation.ipv6Unsupported"],
  ["stream-pc:70000", "validation.portInvalid"],
  ["wss://stream-pc", "validation.encryptedLink"],
  ["obsws://stream-pc:4455/%E0%A4", "validation.linkDamaged"],
])("rejects host %j with %s", (host, expectedError) => {
  expect(parseAddress({ host, port: "" }, 4455).errors).toEqual({ host: expectedError });
});

it.each(["0", "65536", "-1", "44.5", "1e3"])("rejects port %s", (port) => {
  expect(parseAddress({ host: "stream-pc", port }, 4455).errors).toEqual({ port: "validation.portInvalid" });
});

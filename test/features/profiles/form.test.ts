import { expect, it } from "vitest";
import { parseProfileFields, toProfileFields } from "../../../src/features/profiles/form";

function parse(overrides) {
  return parseProfileFields({ ...toProfileFields(), name: "Main Hall", host: "stream-pc", ...overrides }, [
    "Chapel",
  ]);
}

it("keeps a password exactly, spaces and non-ASCII included", () => {
  expect(parse({ password: "  pä ß 密码 " }).value.password).toBe("  pä ß 密码 ");
});

it("decodes the password of an obsws link once", () => {
  expect(parse({ host: "obsws://10.0.0.5:4460/A%2520b" }).value).toMatchObject({
    port: 4460,
    password: "A%20b",
  });
});

it("gives a slide host without a port OpenLP's 4316", () => {
  expect(parse({ slideHost: "Slides.local" }).value).toMatchObject({
    slideHost: "slides.local",
    slidePort: 4316,
  });
});

it.each([
  [{ name: "  " }, { name: "validation.nameRequired" }],
  [{ name: "x".repeat(41) }, { name: "validation.nameTooLong" }],
  [{ name: " CHA PEL " }, { name: "validation.nameTaken" }],
  [{ password: "x".repeat(501) }, { password: "validation.credentialTooLong" }],
  [{ slideHost: "1.2.3" }, { slideHost: "validation.ipInvalid" }],
  [{ lockPin: "12a4" }, { lockPin: "validation.pinInvalid" }],
  [{ lockPin: "1234", lockPinConfirmation: "1243" }, { lockPinConfirmation: "validation.pinMismatch" }],
])("rejects invalid fields, case %#", (fields, expectedErrors) => {
  expect(parse(fields).errors).toEqual(expectedErrors);
});

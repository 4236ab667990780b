import { expect, it } from "vitest";
import { parseProjectorFields } from "../../../src/features/projectors/form";

const FIELDS = { name: "Front", host: "127.0.0.1", port: "", password: "" };
const SIBLINGS = [{ name: "Rear", host: "127.0.0.2", port: 4352 }];

it("defaults to port 4352 and no password", () => {
  expect(parseProjectorFields(FIELDS, SIBLINGS).value).toEqual({
    name: "Front",
    host: "127.0.0.1",
    port: 4352,
    password: null,
  });
});

it.each([
  ["name", " rear ", "validation.nameTaken"],
  ["host", "127.0.0.400", "validation.ipInvalid"],
  ["host", "127.0.0.2", "projectors.addressTaken"],
  ["port", "70000", "validation.portInvalid"],
  ["password", "x".repeat(501), "validation.credentialTooLong"],
])("rejects an invalid %s, case %#", (fieldName, text, expectedError) => {
  expect(parseProjectorFields({ ...FIELDS, [fieldName]: text }, SIBLINGS).errors[fieldName]).toBe(
    expectedError,
  );
});

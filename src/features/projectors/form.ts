import { DEFAULT_PJLINK_PORT } from "../../protocols/pjlink/messages";
import { parseAddress } from "../../shared/validation/address";
import { parseName } from "../../shared/validation/name";
import type { FieldErrors, FormResult } from "../../shared/validation/result";
import { validateCredential } from "../profiles/form";
import type { ProjectorInput } from "./types";

export type ProjectorFields = Record<keyof ProjectorInput, string>;

export function toProjectorFields({
  name,
  host,
  port,
  password,
}: Partial<ProjectorInput> = {}): ProjectorFields {
  return { name: name ?? "", host: host ?? "", port: port?.toString() ?? "", password: password ?? "" };
}

/** `siblings` are the venue's other projectors. */
export function parseProjectorFields(
  fields: ProjectorFields,
  siblings: readonly Omit<ProjectorInput, "password">[],
): FormResult<ProjectorFields, ProjectorInput> {
  const name = parseName(
    fields.name,
    siblings.map((sibling) => sibling.name),
  );
  const address = parseAddress(fields, DEFAULT_PJLINK_PORT);
  // Two entries for one projector would compete for its only connection.
  const isAddressTaken = siblings.some(
    ({ host, port }) => host === address.value?.host && port === address.value.port,
  );
  const errors: FieldErrors<ProjectorFields> = {
    name: name.error,
    host: isAddressTaken ? "projectors.addressTaken" : address.errors?.host,
    port: address.errors?.port,
    password: validateCredential(fields.password),
  };
  if (name.error || address.errors || errors.host || errors.password) return { errors };
  return { value: { name: name.value, ...address.value, password: fields.password || null } };
}

export type Fields = Record<string, unknown>;

/** Returns the response data, or throws `RequestFailure`. */
export type RequestHandler = (requestData: Fields) => Fields | void | Promise<Fields | void>;

export class RequestFailure extends Error {
  constructor(readonly code: number) {
    super(`Request failed with status ${code}`);
  }
}

export interface ModuleContext {
  emit(eventType: string, eventData?: Fields): void;
  /** Like setTimeout, and cancelled when the server stops. Returns a function that cancels it. */
  schedule(callback: () => void, delayMs: number): () => void;
}

const MISSING_FIELD = 300;
const INVALID_FIELD_TYPE = 401;

interface FieldTypes {
  string: string;
  number: number;
  boolean: boolean;
}

export function readField<Type extends keyof FieldTypes>(
  fields: Fields,
  name: string,
  type: Type,
): FieldTypes[Type] {
  if (fields[name] === undefined) throw new RequestFailure(MISSING_FIELD);
  if (typeof fields[name] !== type) throw new RequestFailure(INVALID_FIELD_TYPE);
  return fields[name] as FieldTypes[Type];
}

import type { ParseKeys } from "i18next";

/** The translation key of the message shown beside a field. */
export type FieldError = ParseKeys;

export type FieldResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: FieldError };

export type FieldErrors<Fields> = Partial<Record<keyof Fields, FieldError>>;

export type FormResult<Fields, Value> =
  { value: Value; errors?: undefined } | { value?: undefined; errors: FieldErrors<Fields> };

import * as v from 'valibot';

import { serial } from './shapes';

export type Json = Record<string, unknown>;

/** Takes the part of a record that could not be read, so that the rest can open. */
export type Reject = (part: unknown) => void;

/** How one kind of record is stored. docs/storage.md describes each. */
export interface Format<T> {
  /** The first turns version 1 into 2, and so on. Their count is what sets the version written. */
  migrations: ((older: Json) => Json)[];
  /** Checks a record of the present version. It throws if none of it can be used. */
  read(json: Json, reject: Reject): T;
  /** Where what is stored is not just the value. */
  write?(value: T): object;
}

/** The migration to a version that only gained fields, each with a default in its schema. */
export const gainedDefaults = (older: Json) => older;

/** The format of a record that is good or bad as a whole. */
export const wholeFormat = <Schema extends v.GenericSchema>(
  schema: Schema,
  ...migrations: Format<unknown>['migrations']
): Format<v.InferOutput<Schema>> => ({
  migrations,
  read: (json) => v.parse(schema, json, { abortEarly: true }),
});

/** The items of a list that `read` takes without throwing. Each of the others goes to `reject`. */
export const salvage = <T>(list: unknown, read: (item: unknown) => T, reject: Reject): T[] =>
  v.parse(v.array(v.unknown()), list).flatMap((item) => {
    try {
      return [read(item)];
    } catch {
      reject(item);
      return [];
    }
  });

/** A check that passes each value once only. */
export function firstOfItsKind<T>(keyOf: (item: T) => unknown) {
  const seen = new Set<unknown>();
  return (item: T) => seen.size < seen.add(keyOf(item)).size;
}

export const versionOf = ({ migrations }: Format<unknown>) => migrations.length + 1;

export const stamped = <T extends object>(format: Format<T>, value: T) => ({
  version: versionOf(format),
  ...(format.write?.(value) ?? value),
});

const withVersion = v.looseObject({ version: v.optional(serial, 1) });

/** Brings a record of any earlier version up to the present one, and checks it. */
export function open<T>(format: Format<T>, json: unknown, reject: Reject): T | 'newer' {
  const { version, ...content } = v.parse(withVersion, json);
  if (version > versionOf(format)) return 'newer';
  const steps = format.migrations.slice(version - 1);
  return format.read(
    steps.reduce<Json>((older, migrate) => migrate(older), content),
    reject,
  );
}

export function decode<T>(format: Format<T>, text: string) {
  const rejected: unknown[] = [];
  try {
    const value = open(format, JSON.parse(text), (part) => rejected.push(part));
    return value === 'newer' ? 'newer' : { value, rejected };
  } catch {
    return 'corrupt';
  }
}

export const encode = (format: Format<object>, value: object) =>
  JSON.stringify(stamped(format, value));

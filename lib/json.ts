import * as v from 'valibot';

/** The value in a JSON text, or undefined where the text is not JSON of that shape. */
export function parseJsonAs<T>(schema: v.GenericSchema<unknown, T>, text: string): T | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : undefined;
}

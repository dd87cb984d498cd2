import * as v from "valibot";
import { RuleError } from "./RuleError";

/** Returns the schema's output, or throws a RuleError with the message of the first issue. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (!result.success) throw new RuleError("invalidInput", result.issues[0].message);
  return result.output;
}

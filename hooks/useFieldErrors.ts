import mapValues from "lodash/mapValues";
import { useState } from "react";
import * as v from "valibot";

/** Holds a form's inline errors: the first message of each field from the last validation. */
export function useFieldErrors<FieldName extends string>() {
  type Errors = Partial<Record<FieldName, string>>;
  const [errors, setErrors] = useState<Errors>({});

  /** Returns the parsed values, or null after showing their errors. */
  function validateFields<Schema extends v.GenericSchema>(
    schema: Schema,
    values: v.InferInput<Schema>,
  ): v.InferOutput<Schema> | null {
    const result = v.safeParse(schema, values);
    const messages = result.success ? {} : v.flatten(result.issues).nested;
    setErrors(mapValues(messages, (fieldMessages) => fieldMessages?.[0]) as Errors);
    return result.success ? result.output : null;
  }

  function setFieldError(name: FieldName, message: string | undefined) {
    setErrors((current) => ({ ...current, [name]: message }));
  }

  return { errors, validateFields, setFieldError };
}

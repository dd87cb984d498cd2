import * as v from "valibot";
import { collapseWhitespace } from "@/utils/text";

/** A required one-line name. `maxLength` counts code points, after whitespace is collapsed. */
export function createNameSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.transform(collapseWhitespace),
    v.normalize("NFC"),
    v.nonEmpty("Enter a name"),
    v.check((name) => [...name].length <= maxLength, `Use ${maxLength} characters or fewer`),
  );
}

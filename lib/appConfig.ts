import Constants from "expo-constants";
import * as v from "valibot";

const optionalUrlSchema = v.nullish(v.pipe(v.string(), v.url()), null);

const extraSchema = v.object({
  firebase: v.nullish(v.looseObject({ projectId: v.string(), apiKey: v.string() }), null),
  linkBaseUrl: optionalUrlSchema,
  privacyUrl: optionalUrlSchema,
  termsUrl: optionalUrlSchema,
});

export const APP_VERSION = Constants.expoConfig?.version ?? "unknown";

/** The deployment's settings, which app.config.js puts in `extra`. */
export function readAppConfig() {
  return v.parse(extraSchema, Constants.expoConfig?.extra ?? {});
}

import * as organizerBundle from "./organizerBundle";

type OrganizerBundle = typeof organizerBundle;

const components: OrganizerBundle = organizerBundle;

/** A phone has the whole app installed, so only the web version loads the bundle lazily. */
export function getOrganizerComponent<Name extends keyof OrganizerBundle>(name: Name) {
  return components[name];
}

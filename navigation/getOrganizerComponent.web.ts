import once from "lodash/once";
import { createElement, use, type ComponentType } from "react";

type OrganizerBundle = typeof import("./organizerBundle");

const loadOrganizerBundle = once(async () => import("./organizerBundle"));

/**
 * Returns a component of the organizer bundle that suspends until the bundle has loaded. They all
 * share one promise, so only the first suspends; with `React.lazy`, each would on its first render.
 */
export function getOrganizerComponent<Name extends keyof OrganizerBundle>(name: Name) {
  function LazyComponent(props: object) {
    return createElement(use(loadOrganizerBundle())[name] as ComponentType, props);
  }
  return LazyComponent as OrganizerBundle[Name];
}

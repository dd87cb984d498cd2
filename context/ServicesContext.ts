import { createContext, useContext, type ComponentType } from "react";

import type { FirebaseConnection } from "@/lib/firebase/types";
import type { BillingService } from "@/services/billing/billing.types";

/** What an entry point hands to `createApp`. */
export interface Services {
  /** Null runs the app in local mode. */
  firebase: FirebaseConnection | null;
  billing: BillingService | null;
  /** The address of the web build, which live links start with. */
  linkBaseUrl: string | null;
  privacyUrl: string | null;
  termsUrl: string | null;
  /** An extra section at the end of Settings. */
  SettingsExtension?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices must be called inside ServicesContext");
  return services;
}

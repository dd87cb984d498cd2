// The entry point of the lazily loaded Firebase bundle.
export { inMemoryPersistence } from "firebase/auth";

export { createFirebaseClient } from "./client";
export { storedPersistence } from "./persistence";

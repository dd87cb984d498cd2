export { browserLocalPersistence as storedPersistence } from "firebase/auth";

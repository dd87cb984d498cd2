/** On a phone only this process writes the app's storage. */
export function subscribeToExternalWrites(_listener: () => void): () => void {
  return () => {};
}

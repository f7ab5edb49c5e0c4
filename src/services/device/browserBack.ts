/** On a phone the router's own guard sees every way back. */
export function holdBrowserBack(_onHeld: () => void): () => void {
  return () => {};
}

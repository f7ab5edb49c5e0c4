/**
 * The router's guard does not see the browser's Back. Until the returned function is called, this
 * cancels it. A browser lets a second Back through unless the page has been touched in between.
 */
export function holdBrowserBack(onHeld: () => void): () => void {
  function hold(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    onHeld();
  }

  // Older browsers have no Navigation API.
  window.navigation?.addEventListener('navigate', hold);
  return () => window.navigation?.removeEventListener('navigate', hold);
}

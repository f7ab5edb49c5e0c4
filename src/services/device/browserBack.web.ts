/**
 * The router's guard does not see the browser's Back. Until the returned function is called, this
 * keeps it from the router, and goes forward again to the page's own address.
 */
export function holdBrowserBack(onHeld: () => void): () => void {
  const address = location.href;

  function turnBack(event: PopStateEvent): void {
    event.stopImmediatePropagation();
    if (location.href === address) onHeld();
    else history.forward();
  }

  addEventListener('popstate', turnBack, { capture: true });
  return () => removeEventListener('popstate', turnBack, { capture: true });
}

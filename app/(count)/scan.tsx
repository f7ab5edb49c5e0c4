/** The layout draws the Scanner, which lies under every other route here. */
export default function ScanRoute(): null {
  return null;
}

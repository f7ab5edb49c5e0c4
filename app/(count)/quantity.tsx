/** The layout draws the sheet, so that opening an item mounts nothing. */
export default function QuantityRoute(): null {
  return null;
}

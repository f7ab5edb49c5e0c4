/** Only an address. The layout draws the layer of this name. */
export default function QuantityRoute(): null {
  return null;
}

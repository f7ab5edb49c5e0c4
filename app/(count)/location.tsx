/** Only an address. The layout draws the layer of this name. */
export default function LocationRoute(): null {
  return null;
}

export function BrandKitScreen() {
  return null;
}

export function MyDesignsScreen() {
  return null;
}

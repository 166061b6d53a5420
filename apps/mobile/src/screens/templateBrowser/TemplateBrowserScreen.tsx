export function TemplateBrowserScreen() {
  return null;
}

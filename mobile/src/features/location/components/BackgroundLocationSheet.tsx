export function BackgroundLocationSheet(): null {
  return null;
}

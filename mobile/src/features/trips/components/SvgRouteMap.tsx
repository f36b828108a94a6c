export function SvgRouteMap(): null {
  return null;
}

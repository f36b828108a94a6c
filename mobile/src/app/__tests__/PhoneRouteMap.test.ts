jest.mock('@/features/trips/components/NativeRouteMap', () => ({
  NativeRouteMap: 'NativeRouteMap',
}));
jest.mock('@/features/trips/components/SvgRouteMap', () => ({ SvgRouteMap: 'SvgRouteMap' }));

it.each([
  ['android', true, 'NativeRouteMap'],
  ['android', false, 'SvgRouteMap'],
  ['ios', true, 'NativeRouteMap'],
  ['ios', false, 'NativeRouteMap'],
])('on %s with hasMapsKey %s is %s', (platform, hasMapsKey, expectedComponent) => {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('../appConfig', () => ({ appConfig: { hasMapsKey } }));

  expect(jest.requireActual('../PhoneRouteMap').PhoneRouteMap).toBe(expectedComponent);
});

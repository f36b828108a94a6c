export { useAppDispatch, useAppSelector } from './storeHooks';
export { useColumnWidth } from './useColumnWidth';
export { useCurrentMinuteMs } from './useCurrentMinuteMs';
export { useDayAndTimeFormatter } from './useDayAndTimeFormatter';
export { useFormatters } from './useFormatters';
export { useIsKeyboardVisible } from './useIsKeyboardVisible';
export { useIsLandscapePhone } from './useIsLandscapePhone';
export { useIsMotionReduced } from './useIsMotionReduced';
export { useVisibleSelector } from './useVisibleSelector';

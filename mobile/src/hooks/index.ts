export { useAppDispatch, useAppSelector } from './storeHooks';
export { useCurrentMinuteMs } from './useCurrentMinuteMs';
export { useDayAndTimeFormatter } from './useDayAndTimeFormatter';
export { useFormatters } from './useFormatters';
export { useIsKeyboardVisible } from './useIsKeyboardVisible';
export { useIsMotionReduced } from './useIsMotionReduced';
export { useVisibleSelector } from './useVisibleSelector';

export { useAppDispatch, useAppSelector } from './storeHooks';
export { useFormatters } from './useFormatters';
export { useIsMotionReduced } from './useIsMotionReduced';
export { useVisibleSelector } from './useVisibleSelector';

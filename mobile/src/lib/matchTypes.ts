import type { Action } from '@reduxjs/toolkit';

/**
 * A saga pattern for any of `actionTypes`. Prefer it to an array in a wait that lasts: redux-saga
 * builds a matcher for each element of an array again for every action.
 */
export function matchTypes(actionTypes: string[]): (action: Action) => boolean {
  return (action) => actionTypes.includes(action.type);
}

import { createAction } from '@reduxjs/toolkit';

export const TICK_INTERVAL_MS = 1_000;

/** Tells rules to evaluate their deadlines. Ticks can be hours apart, and `nowMs` can go back. */
export const clockTicked = createAction<{ nowMs: number }>('clock/ticked');

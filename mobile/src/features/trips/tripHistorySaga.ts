import type { SagaGenerator } from 'typed-redux-saga';
import type { SessionContext, TruckContext } from '@/app/sagaContext';
import type { Services } from '@/app/Services';
export function* watchTripHistory(_context: SessionContext): SagaGenerator<void> {}

import type { Unsubscribe } from '@/lib/subscription';
import type { GpsFix, LocationService } from '@/services/location/LocationService';

import { Emitter } from './Emitter';
import { FakePermission } from './FakePermission';

export class FakeLocationService implements LocationService {
  readonly foregroundPermission = new FakePermission();
  readonly backgroundPermission = new FakePermission();
  isTracking = false;
  private readonly fixes = new Emitter<GpsFix>();

  watchFixes(listener: (fix: GpsFix) => void): Unsubscribe {
    return this.fixes.subscribe(listener);
  }

  async startTracking(): Promise<void> {
    this.isTracking = true;
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
  }

  /** Delivers `fix` only if a phone would. */
  sendFix(fix: GpsFix): void {
    if (this.isTracking && this.foregroundPermission.status === 'granted') this.fixes.emit(fix);
  }
}

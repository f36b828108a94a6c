import type { Unsubscribe } from '@/lib/subscription';
import type { GpsFix, LocationService, TrackingStatus } from '@/services/location/LocationService';

import { Emitter } from './Emitter';
import { FakePermission } from './FakePermission';

export class FakeLocationService implements LocationService {
  readonly foregroundPermission = new FakePermission();
  readonly backgroundPermission = new FakePermission();
  isTracking = false;
  hasServicesEnabled = true;
  isPrecise = true;
  private readonly fixes = new Emitter<GpsFix>();

  watchFixes(listener: (fix: GpsFix) => void): Unsubscribe {
    return this.fixes.subscribe(listener);
  }

  async startTracking(): Promise<TrackingStatus> {
    this.isTracking = this.canTrack();
    if (this.isTracking) return this.isPrecise ? 'precise' : 'approximate';
    return this.foregroundPermission.status === 'granted' ? 'servicesOff' : 'denied';
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
  }

  /** Delivers `fix` only if a phone would. */
  sendFix(fix: GpsFix): void {
    if (this.isTracking && this.canTrack()) this.fixes.emit(fix);
  }

  private canTrack(): boolean {
    return this.hasServicesEnabled && this.foregroundPermission.status === 'granted';
  }
}

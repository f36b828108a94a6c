import type { Unsubscribe } from '@/lib/subscription';
import { SECOND_MS } from '@/lib/time';

import { ValueEmitter } from '../fakes/Emitter';
import { FakePushGateway } from '../fakes/FakePushGateway';
import { FakeTruckGateway } from '../fakes/FakeTruckGateway';
import { DEFAULT_CONTROLS, type Controls } from './controls';
import type { FakePhone } from './FakePhone';
import { createTruckState, type TruckState } from './truckSimulation';

const STORAGE_KEY = 'cabsight.simulator';

interface StoredState {
  truck?: TruckState;
  controls?: Controls;
}

/** Applies the panel's controls to the fakes. Its state is stored, so a reload resumes the drive. */
export class Simulator {
  readonly controls: ValueEmitter<Controls>;
  readonly gateway: FakeTruckGateway;
  readonly push = new FakePushGateway();

  /** `phone` is null on a real phone. */
  constructor(
    private readonly storage: Pick<Storage, 'getItem' | 'setItem'>,
    readonly phone: FakePhone | null,
  ) {
    const { truck, controls }: StoredState = JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}');
    this.gateway = new FakeTruckGateway(truck ?? createTruckState());
    this.controls = new ValueEmitter<Controls>({
      ...DEFAULT_CONTROLS,
      ...controls,
      isForeground: true,
    });
    this.setControls(this.controls.value);
  }

  start(): Unsubscribe {
    const timer = setInterval(() => this.simulateSecond(), SECOND_MS);
    return () => clearInterval(timer);
  }

  setControls(changes: Partial<Controls>): void {
    const { isGatewayOn, isBluetoothOn } = changes;
    if (isGatewayOn !== undefined) this.gateway.setPowered(isGatewayOn);
    if (isBluetoothOn !== undefined) this.gateway.bluetoothState.emit(isBluetoothOn ? 'on' : 'off');
    this.phone?.applyControls(changes);
    this.controls.emit({ ...this.controls.value, ...changes });
    this.saveState();
  }

  /** As after a new install: the app asks for each permission, and the driver grants it. */
  resetPermissions(): void {
    if (!this.phone) return;
    const { location, notifications } = this.phone;
    this.setControls({ isLocationAllowed: true, areNotificationsAllowed: true });
    this.gateway.permission.status = 'undetermined';
    location.foregroundPermission.status = 'undetermined';
    location.backgroundPermission.status = 'undetermined';
    notifications.permission.status = 'undetermined';
    this.phone.returnFromSettings();
  }

  private simulateSecond(): void {
    const { mode, faultCodes, hasPosition, hasWarningReadings } = this.controls.value;
    this.gateway.simulateSecond(mode, { faultCodes, hasPosition, hasWarningReadings });
    this.phone?.sendFix(this.gateway.truck);
    this.saveState();
  }

  private saveState(): void {
    const state: StoredState = { truck: this.gateway.truck, controls: this.controls.value };
    this.storage.setItem(STORAGE_KEY, JSON.stringify(state));
  }
}

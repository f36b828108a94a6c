import type { Permission, PermissionStatus } from '@/services/permission';

export class FakePermission implements Permission {
  status: PermissionStatus = 'granted';
  /** The driver's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted';
  requestCount = 0;

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async request(): Promise<PermissionStatus> {
    this.requestCount += 1;
    if (this.status === 'undetermined') this.status = this.promptResult;
    return this.status;
  }
}

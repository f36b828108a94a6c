import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

import type { Severity } from '../descriptions/faultDescription';

/** Each severity has its own icon, so color is never the only signal. */
export const SEVERITY_STYLES: Record<Severity, { tone: Tone; icon: IconName }> = {
  critical: { tone: 'danger', icon: 'alert-circle' },
  warning: { tone: 'warning', icon: 'warning' },
  info: { tone: 'info', icon: 'information-circle-outline' },
};

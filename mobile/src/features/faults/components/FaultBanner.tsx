import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { describeFault } from '../descriptions/describeFault';
import { selectActiveSummary } from '../faultSelectors';
import { SEVERITY_STYLES } from './severityStyles';

/** Names the most severe active fault, and leads to the Faults tab. */
export function FaultBanner(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useVisibleSelector(selectActiveSummary);
  if (!summary) return null;

  return (
    <Banner
      {...SEVERITY_STYLES[summary.severity]}
      title={describeFault(summary.spn, summary.fmi).title}
      message={formatMessage('faults.activeCount', { count: summary.faultCount })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Faults' })}
    />
  );
}

import type { ReactNode } from 'react';
import { ChipBar } from '@/components/common/ChipBar';
import { FilterChip } from '@/components/common/FilterChip';
import type { SpoolTabTotals } from '@/database/spools/listSpools';
import { SPOOL_TABS, type SpoolTab } from '@/domain/spools/spoolList';
import { TAB_LABELS } from './spoolLabels';

interface SpoolTabBarProps {
  selectedTab: SpoolTab;
  totals: SpoolTabTotals | undefined;
  onChange: (tab: SpoolTab) => void;
}

export function SpoolTabBar({ selectedTab, totals, onChange }: SpoolTabBarProps): ReactNode {
  return (
    <ChipBar>
      {SPOOL_TABS.map(tab => (
        <FilterChip
          key={tab}
          role="radio"
          label={`${TAB_LABELS[tab]} ${totals?.[tab].spoolCount || ''}`.trim()}
          isSelected={tab === selectedTab}
          onPress={() => onChange(tab)}
        />
      ))}
    </ChipBar>
  );
}

import type { ReactNode } from 'react';
import { Columns } from '@/components/common/Columns';
import { ListCard } from '@/components/common/ListCard';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { ProStatusCard } from '@/components/pro/ProStatusCard';
import { BackupRow } from '@/components/settings/BackupRow';
import { CostSettingsRow } from '@/components/settings/CostSettingsRow';
import { MenuRow } from '@/components/settings/MenuRow';
import { useExtraScreen } from '@/contexts/ExtraScreenContext';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useLimitUsage } from '@/hooks/pro/useLimitUsage';
import { SECTION_ICONS } from '@/navigation/sectionIcons';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCount } from '@/utils/formatNumber';

export function MoreScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const { data: counts } = useLimitUsage();
  const extraScreen = useExtraScreen();
  const isPro = useIsPro();

  return (
    <ScrollScreen header={<ScreenHeader title="More" variant="large" />}>
      <Columns
        first={
          <ListCard>
            <MenuRow
              icon={SECTION_ICONS.PrinterList}
              tone="accent"
              title="Printers"
              subtitle={
                counts?.printer ? formatCount(counts.printer, 'printer') : 'Hours and maintenance'
              }
              onPress={() => navigate('PrinterList')}
            />
            <MenuRow
              icon={SECTION_ICONS.ProjectList}
              tone="accent"
              title="Projects"
              subtitle={
                counts?.project
                  ? formatCount(counts.project, 'project')
                  : 'Group prints under a budget'
              }
              onPress={() => navigate('ProjectList')}
            />
            <MenuRow
              icon={SECTION_ICONS.Statistics}
              tone="accent"
              title="Statistics"
              subtitle="Filament, costs and profit"
              onPress={() => navigate('Statistics')}
            />
          </ListCard>
        }
        second={
          <>
            <ListCard>
              <CostSettingsRow />
              <BackupRow />
              <MenuRow
                icon={SECTION_ICONS.Settings}
                title="Settings"
                subtitle="Pro, sync, appearance and privacy"
                onPress={() => navigate('Settings')}
              />
              {extraScreen && (
                <MenuRow
                  icon={extraScreen.icon}
                  title={extraScreen.title}
                  onPress={() => navigate('Extra')}
                />
              )}
            </ListCard>
            {!isPro && <ProStatusCard />}
          </>
        }
      />
    </ScrollScreen>
  );
}

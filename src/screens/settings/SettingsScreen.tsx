import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Columns } from '@/components/common/Columns';
import { IconBadge } from '@/components/common/IconBadge';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Section } from '@/components/common/Section';
import { AboutFooter } from '@/components/settings/AboutFooter';
import { AppearancePicker } from '@/components/settings/AppearancePicker';
import { BackupRow } from '@/components/settings/BackupRow';
import { CostSettingsRow } from '@/components/settings/CostSettingsRow';
import { DeleteAllDataRow } from '@/components/settings/DeleteAllDataRow';
import { ProSection } from '@/components/settings/ProSection';
import { ShortcutList } from '@/components/settings/ShortcutList';
import { useServices } from '@/contexts/ServicesContext';

export function SettingsScreen(): ReactNode {
  const { keyboardShortcuts } = useServices();

  return (
    <ScrollScreen header={<ScreenHeader title="Settings" variant="large" />}>
      <Columns
        first={
          <>
            <ProSection />
            <Section title="Appearance">
              <AppearancePicker />
            </Section>
          </>
        }
        second={
          <>
            <Section title="Logbook">
              <ListCard>
                <CostSettingsRow />
                <BackupRow />
                <DeleteAllDataRow />
              </ListCard>
            </Section>
            <Section title="Privacy">
              <ListCard>
                <ListRow
                  leading={<IconBadge icon={ShieldCheck} tone="success" />}
                  title="No analytics, no tracking"
                  subtitle="Your logbook stays on this device. An account and a cloud copy exist only if you turn on sync."
                />
              </ListCard>
            </Section>
            {keyboardShortcuts && (
              <Section title="Keyboard shortcuts">
                <ShortcutList />
              </Section>
            )}
          </>
        }
      />
      <AboutFooter />
    </ScrollScreen>
  );
}

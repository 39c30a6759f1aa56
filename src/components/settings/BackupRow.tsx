import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow } from './MenuRow';

export function BackupRow(): ReactNode {
  const { navigate } = useAppNavigation();

  return (
    <MenuRow
      icon={Archive}
      title="Export and backup"
      subtitle="JSON, CSV or a full backup"
      onPress={() => navigate('Backup')}
    />
  );
}

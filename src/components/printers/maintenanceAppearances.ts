import type { LucideIcon } from 'lucide-react-native';
import Brush from 'lucide-react-native/icons/brush';
import Cog from 'lucide-react-native/icons/cog';
import Droplet from 'lucide-react-native/icons/droplet';
import Replace from 'lucide-react-native/icons/replace';
import Ruler from 'lucide-react-native/icons/ruler';
import Wrench from 'lucide-react-native/icons/wrench';
import type { MaintenanceType } from '@/domain/records/maintenance';

export const MAINTENANCE_APPEARANCES: Record<MaintenanceType, { label: string; icon: LucideIcon }> =
  {
    nozzleChange: { label: 'Nozzle change', icon: Replace },
    bedLevelling: { label: 'Bed levelling', icon: Ruler },
    lubrication: { label: 'Lubrication', icon: Droplet },
    beltTension: { label: 'Belt tension', icon: Cog },
    cleaning: { label: 'Cleaning', icon: Brush },
    other: { label: 'Other', icon: Wrench },
  };

import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ExtraScreen } from '@/contexts/ExtraScreenContext';
import { DeveloperScreen, type DeveloperScreenProps } from './DeveloperScreen';

/** Returns the `extraScreen` that a dev entry passes to `App`. */
export function createDeveloperScreen(props: DeveloperScreenProps): ExtraScreen {
  return {
    title: 'Developer',
    icon: FlaskConical,
    component: () => <DeveloperScreen {...props} />,
  };
}

import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import type { ExtraScreen } from '@/contexts/ExtraScreenContext';
import { DeveloperScreen, type DeveloperScreenProps } from './DeveloperScreen';

/** Returns the `extraScreen` that a dev entry passes to `App`. */
export function createDeveloperScreen(props: DeveloperScreenProps): ExtraScreen {
  function BoundDeveloperScreen(): ReactNode {
    return <DeveloperScreen {...props} />;
  }

  return { title: 'Developer', icon: FlaskConical, component: BoundDeveloperScreen };
}

import { useStockNotifications } from '@/hooks/alerts/useStockNotifications';
import { usePhotoCleanup } from '@/hooks/photos/usePhotoCleanup';

/** Runs the work that belongs to no screen. It comes after the navigator, which it may use. */
export function BackgroundTasks(): null {
  usePhotoCleanup();
  useStockNotifications();
  return null;
}

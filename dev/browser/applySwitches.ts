import type { StandIns } from '../common/standIns';
import type { PreviewOptions } from './previewOptions';

/** Sets the switches of `standIns` to the values in the preview's address. */
export function applySwitches(standIns: StandIns, options: PreviewOptions): void {
  if (options.billing === 'unavailable') {
    standIns.billing.product = null;
  } else {
    standIns.billing.outcome = options.billing;
  }
  if (options.network === 'offline') {
    standIns.networkMonitor.setOnline(false);
  }
  options.denied.forEach(permission => standIns.deniedPermissions.add(permission));
  standIns.sqlDriver.fault = options.database ?? null;
}

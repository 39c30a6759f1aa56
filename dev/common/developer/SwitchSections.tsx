import { useReducer, type ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FilterChip } from '@/components/common/FilterChip';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useEntitlement } from '@/hooks/pro/useEntitlement';
import type { StandIns } from '../standIns';

const BILLING_OUTCOMES = [
  { outcome: 'success', label: 'Succeeds' },
  { outcome: 'cancel', label: 'Is cancelled' },
  { outcome: 'failure', label: 'Fails' },
] as const;

const PERMISSIONS = [
  { permission: 'camera', label: 'Deny the camera' },
  { permission: 'photoLibrary', label: 'Deny the photo library' },
  { permission: 'notifications', label: 'Deny notifications' },
] as const;

const DATABASE_FAULTS = [
  { fault: 'write-failure', label: 'Fail database writes' },
  { fault: 'read-failure', label: 'Fail database reads' },
] as const;

interface SwitchSectionsProps {
  standIns: StandIns;
}

export function SwitchSections({ standIns }: SwitchSectionsProps): ReactNode {
  'use no memo';
  const { billing, networkMonitor, sqlDriver, deniedPermissions } = standIns;
  const { entitlement, updateEntitlement } = useEntitlement();
  // The stand-ins are plain mutable objects, so a change has to request its own render.
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  function applyChange(change: () => unknown): void {
    change();
    requestRender();
  }

  return (
    <>
      <Section title="The next purchase">
        <Card>
          <ChipGroup role="radiogroup" aria-label="The next purchase">
            {BILLING_OUTCOMES.map(({ outcome, label }) => (
              <FilterChip
                key={outcome}
                role="radio"
                label={label}
                isSelected={billing.outcome === outcome}
                onPress={() => applyChange(() => (billing.outcome = outcome))}
              />
            ))}
          </ChipGroup>
          <SwitchRow
            label="Pro"
            hint="Changes this device only"
            value={entitlement.isPro}
            onValueChange={isPro => void updateEntitlement({ isPro })}
          />
        </Card>
      </Section>
      <Section title="Device">
        <Card>
          <SwitchRow
            label="Airplane mode"
            value={!networkMonitor.isOnline}
            onValueChange={isOffline => applyChange(() => networkMonitor.setOnline(!isOffline))}
          />
          {PERMISSIONS.map(({ permission, label }) => (
            <SwitchRow
              key={permission}
              label={label}
              value={deniedPermissions.has(permission)}
              onValueChange={isDenied =>
                applyChange(() =>
                  isDenied
                    ? deniedPermissions.add(permission)
                    : deniedPermissions.delete(permission),
                )
              }
            />
          ))}
          {DATABASE_FAULTS.map(({ fault, label }) => (
            <SwitchRow
              key={fault}
              label={label}
              value={sqlDriver.fault === fault}
              onValueChange={isFailing =>
                applyChange(() => (sqlDriver.fault = isFailing ? fault : null))
              }
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

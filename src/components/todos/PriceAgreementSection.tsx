import type { ReactNode } from 'react';
import type { MenuAction } from '@/components/common/ActionSheet';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';

interface PriceAgreementSectionProps {
  /** Takes the suggested price. Null for a to-do without an estimate. */
  agreeAction: MenuAction | null;
  onEnterPrice: () => void;
}

/** Stands in for `CommissionSection` until a to-do with a recipient has an agreed price. */
export function PriceAgreementSection({
  agreeAction,
  onEnterPrice,
}: PriceAgreementSectionProps): ReactNode {
  return (
    <Section title="Commission">
      <Card>
        <AppText color="textSecondary">
          Charging for this? Set a price to track payment and profit.
        </AppText>
        <ButtonRow>
          {agreeAction && (
            <Button variant="tonal" label={agreeAction.label} onPress={agreeAction.onPress} />
          )}
          <Button variant="secondary" label="Enter a price" onPress={onEnterPrice} />
        </ButtonRow>
      </Card>
    </Section>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Sheet } from '@/components/common/Sheet';
import type { RestoreStep } from '@/hooks/backup/useRestore';
import { hasChanges } from '@/importers/backup/planRestore';
import { formatPercent } from '@/utils/formatNumber';
import { RestorePreview } from './RestorePreview';

const PROGRESS_LABELS = { reading: 'Checking the file', restoring: 'Restoring' };

interface RestoreSheetProps {
  step: RestoreStep;
  onConfirm: () => void;
  onChooseFile: () => void;
  onClose: () => void;
}

export function RestoreSheet({
  step,
  onConfirm,
  onChooseFile,
  onClose,
}: RestoreSheetProps): ReactNode {
  function renderFooter(): ReactNode {
    if (step.name === 'failed') {
      return <Button label="Choose a file" variant="tonal" onPress={onChooseFile} />;
    }
    if (step.name !== 'preview') {
      return null;
    }
    return hasChanges(step.plan) ? (
      <Button label="Restore" onPress={onConfirm} />
    ) : (
      <Button label="Done" variant="secondary" onPress={onClose} />
    );
  }

  return (
    <Sheet isOpen title="Restore backup" footer={renderFooter()} onClose={onClose}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {step.fileName}
      </AppText>
      {step.name === 'preview' && (
        <RestorePreview exportedAt={step.backup.exportedAt} plan={step.plan} />
      )}
      {step.name === 'failed' && (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="Nothing was restored"
          message={step.message}
        />
      )}
      {'progress' in step && (
        <>
          <ProgressBar ratio={step.progress} label={PROGRESS_LABELS[step.name]} />
          <AppText variant="caption" color="textSecondary" isTabular>
            {`${PROGRESS_LABELS[step.name]}… ${formatPercent(step.progress)}`}
          </AppText>
        </>
      )}
    </Sheet>
  );
}

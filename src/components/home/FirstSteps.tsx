import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { IconBadge } from '@/components/common/IconBadge';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import type { LimitUsage } from '@/domain/limits';
import { useOpenEditor } from '@/hooks/records/useOpenEditor';
import { SECTION_ICONS } from '@/navigation/sectionIcons';
import { formatCount } from '@/utils/formatNumber';

const STEPS = [
  {
    type: 'printer',
    editorName: 'PrinterEditor',
    icon: SECTION_ICONS.PrinterList,
    title: 'Add printer',
    hint: 'For power and wear costs',
    noun: 'printer',
  },
  {
    type: 'spool',
    editorName: 'SpoolEditor',
    icon: SECTION_ICONS.SpoolList,
    title: 'Add spool',
    hint: 'Counts down as you print',
    noun: 'spool',
  },
  {
    type: 'printJob',
    editorName: 'PrintEditor',
    icon: SECTION_ICONS.PrintList,
    title: 'Log print',
    hint: 'Type it in, or use a slicer file',
    noun: 'print',
  },
] as const;

type Step = (typeof STEPS)[number];

interface FirstStepsProps {
  recordCounts: LimitUsage;
}

/** The three prompts that Home shows until the first print is logged. */
export function FirstSteps({ recordCounts }: FirstStepsProps): ReactNode {
  const openEditor = useOpenEditor();

  function renderStep(step: Step): ReactNode {
    const isDone = recordCounts[step.type] > 0;

    return (
      <ListRow
        key={step.type}
        aria-label={step.title}
        leading={
          isDone ? <IconBadge icon={Check} tone="success" /> : <IconBadge icon={step.icon} />
        }
        title={step.title}
        subtitle={isDone ? `${formatCount(recordCounts[step.type], step.noun)} added` : step.hint}
        hasChevron
        onPress={() => openEditor(step.type, step.editorName)}
      />
    );
  }

  return <ListCard>{STEPS.map(renderStep)}</ListCard>;
}

import type { ReactNode } from 'react';
import { DetailHero, HERO_PICTURE_SIZE } from '@/components/common/DetailHero';
import { PrintThumbnail } from '@/components/common/PrintThumbnail';
import { StarRating } from '@/components/common/StarRating';
import { StatusPill } from '@/components/common/StatusPill';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { PrintDetail } from '@/database/printJobs/getPrintDetail';
import { getColorHexes } from '@/domain/spools/spoolLabel';
import { formatDateTime } from '@/utils/formatDate';
import { formatDuration } from '@/utils/formatNumber';
import { joinDetails, preventWrapping } from '@/utils/formatText';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';

interface PrintSummaryProps {
  detail: PrintDetail;
}

export function PrintSummary({ detail: { printJob, printer } }: PrintSummaryProps): ReactNode {
  const todayMs = useStartOfToday();

  return (
    <DetailHero
      picture={
        <PrintThumbnail
          printJobId={printJob.id}
          colorHexes={printJob.usages.flatMap(usage => getColorHexes(usage.spool))}
          size={HERO_PICTURE_SIZE}
        />
      }
      title={printJob.name}
      subtitle={joinDetails([
        formatDateTime(printJob.startedAt, todayMs),
        printer?.name ?? printJob.printerName,
        preventWrapping(formatDuration(printJob.durationMin)),
      ])}
    >
      <StatusPill {...OUTCOME_APPEARANCES[printJob.outcome]} />
      {printJob.rating !== null && <StarRating rating={printJob.rating} size={16} />}
    </DetailHero>
  );
}

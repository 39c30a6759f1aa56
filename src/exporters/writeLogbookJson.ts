import { strToU8 } from 'fflate';
import {
  countVisibleRecords,
  forEachRecordPage,
  listLinkTargetIds,
} from '@/database/export/readExportedRecords';
import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION, BACKUP_KEYS } from '@/domain/backupFormat';
import { RECORD_TYPES } from '@/domain/records/recordTypes';
import { sumBy } from '@/utils/collections';
import { createProgressCounter } from '@/utils/progress';
import type { ExportTask } from './ExportTask';

const LINK_FIELDS = ['projectId', 'todoId'];

/** Writes every visible record, one a line, and returns the ids of the photos among them. */
export function writeLogbookJson(task: ExportTask): Promise<string[]> {
  const appendText = (text: string): Promise<void> => task.append(strToU8(text));

  // One transaction, so that a pull cannot change the logbook between two pages.
  return task.database.sql.transaction().execute(async sql => {
    const counts = await countVisibleRecords({ sql });
    const totalCount = sumBy(RECORD_TYPES, type => counts[type]);
    const addProgress = createProgressCounter(totalCount, task.onProgress);
    const linkTargetIds = await listLinkTargetIds({ sql });
    const photoIds: string[] = [];

    await appendText(
      `{\n"format": "${BACKUP_FORMAT_NAME}",\n"formatVersion": ${BACKUP_FORMAT_VERSION},\n` +
        `"exportedAt": "${task.exportedAt.toISOString()}"`,
    );
    for (const type of RECORD_TYPES) {
      await appendText(`,\n"${BACKUP_KEYS[type]}": [`);
      let separator = '\n';
      await forEachRecordPage({ sql }, type, async records => {
        const lines = records.map(record => JSON.stringify(clearDeadLinks(record, linkTargetIds)));
        await appendText(separator + lines.join(',\n'));
        separator = ',\n';
        if (type === 'photo') {
          photoIds.push(...records.map(photo => photo.id));
        }
        addProgress(records.length);
      });
      await appendText('\n]');
    }
    await appendText('\n}\n');
    return photoIds;
  });
}

function clearDeadLinks(record: Record<string, unknown>, linkTargetIds: Set<string>): object {
  const deadFields = LINK_FIELDS.filter(field => {
    const targetId = record[field];
    return typeof targetId === 'string' && !linkTargetIds.has(targetId);
  });
  return deadFields.reduce((cleared, field) => ({ ...cleared, [field]: null }), record);
}

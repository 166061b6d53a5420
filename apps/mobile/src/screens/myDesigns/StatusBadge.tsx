import { Badge } from '../../components/controls/Badge';
import { getPercentage } from '../../components/export/describeExport';
import { i18n } from '../../i18n';
import type { ExportRecord } from '../../state/exportStore';

const APPEARANCES = {
  draft: { tone: 'neutral', icon: 'edit-pencil' },
  waiting: { tone: 'accent', icon: 'cloud-sync' },
  queued: { tone: 'info', icon: 'clock' },
  rendering: { tone: 'info', icon: 'refresh-double' },
  ready: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'warning-triangle' },
} as const;

function getStatus(exportRecord: ExportRecord | null): keyof typeof APPEARANCES {
  if (!exportRecord) {
    return 'draft';
  }
  return exportRecord.pendingChange === 'save' ? 'waiting' : exportRecord.item.status;
}

export function describeStatus(exportRecord: ExportRecord | null): string {
  const percentage = getPercentage(exportRecord?.item.progress ?? 0);
  return i18n.t(`myDesigns.statuses.${getStatus(exportRecord)}`, { percentage });
}

type StatusBadgeProps = {
  /** Null for a draft. */
  exportRecord: ExportRecord | null;
};

export function StatusBadge({ exportRecord }: StatusBadgeProps) {
  return <Badge {...APPEARANCES[getStatus(exportRecord)]} label={describeStatus(exportRecord)} />;
}

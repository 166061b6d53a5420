import type { Export } from '../../api/types';
import type { DraftRecord } from '../../state/draftStorage';
import { isExportFinished, type ExportRecord } from '../../state/exportStore';

export const SECTIONS = ['all', 'drafts', 'exports'] as const;

/** A `brandKitId` of null selects every kit. */
export type DesignFilter = { section: (typeof SECTIONS)[number]; brandKitId: string | null };

/** A design with the export that gives it its status, or one export of a design. */
export type GridEntry =
  | { kind: 'design'; id: string; draft: DraftRecord; exportRecord: ExportRecord | null }
  | { kind: 'export'; id: string; draft: DraftRecord; exportRecord: ExportRecord };

/** "All my brands" exports a design for kits other than its own. */
function getExportBrandKitId({ design }: DraftRecord, { item }: ExportRecord): string | null {
  return item.brandKitId ?? design.brandKitId;
}

function isExportCurrent({ design, pendingChange, status }: DraftRecord, item: Export): boolean {
  // Only the server knows that a later save, such as a rename, left the document unchanged.
  const isCurrentOnServer = pendingChange === null && (status === 'ready' || status === 'failed');
  return isCurrentOnServer || Date.parse(item.createdAt) >= Date.parse(design.updatedAt);
}

/** Returns a render in progress, or else the newest export unless the design has changed since. */
function findStatusExport(draft: DraftRecord, designExports: ExportRecord[]): ExportRecord | null {
  const newest = designExports.find(
    (record) => getExportBrandKitId(draft, record) === draft.design.brandKitId,
  );
  const render = designExports.find(({ item }) => !isExportFinished(item));
  return render ?? (newest && isExportCurrent(draft, newest.item) ? newest : null);
}

function groupByDesign(exportRecords: ExportRecord[]): Map<string, ExportRecord[]> {
  const groups = new Map<string, ExportRecord[]>();
  for (const record of exportRecords) {
    const { designId } = record.item;
    groups.set(designId, [...(groups.get(designId) ?? []), record]);
  }
  return groups;
}

/** `drafts` and `exportRecords` are newest first, and so is the result. */
export function listEntries(
  drafts: DraftRecord[],
  exportRecords: ExportRecord[],
  { section, brandKitId }: DesignFilter,
): GridEntry[] {
  const matchesKit = (id: string | null): boolean => brandKitId === null || id === brandKitId;
  if (section === 'exports') {
    const draftsById = new Map(drafts.map((draft) => [draft.design.id, draft]));
    return exportRecords.flatMap((exportRecord) => {
      const draft = draftsById.get(exportRecord.item.designId);
      const isListed = draft && matchesKit(getExportBrandKitId(draft, exportRecord));
      return isListed ? [{ kind: 'export', id: exportRecord.item.id, draft, exportRecord }] : [];
    });
  }
  const exportsByDesign = groupByDesign(exportRecords);
  return drafts
    .filter(({ design }) => matchesKit(design.brandKitId))
    .map((draft): GridEntry => {
      const { id } = draft.design;
      const exportRecord = findStatusExport(draft, exportsByDesign.get(id) ?? []);
      return { kind: 'design', id, draft, exportRecord };
    })
    .filter(({ exportRecord }) => section === 'all' || exportRecord === null);
}

import { buildDesign } from '../../../test/fixtures';
import { listEntries } from './listEntries';

const JANUARY = '2025-01-01T00:00:00.000Z';
const FEBRUARY = '2025-02-01T00:00:00.000Z';
const MARCH = '2025-03-01T00:00:00.000Z';

function buildDraft(fields = {}, recordFields = {}) {
  const design = buildDesign({ id: 'design', updatedAt: FEBRUARY, ...fields });
  return { design, pendingChange: null, ...recordFields };
}

function buildExport(id, createdAt, status = 'ready') {
  return { item: { id, designId: 'design', createdAt, status }, pendingChange: null };
}

function findStatusExportId(draft, exportRecords) {
  const [entry] = listEntries([draft], exportRecords, { section: 'all', brandKitId: null });
  return entry.exportRecord?.item.id ?? null;
}

function listIds(drafts, exportRecords, filter) {
  return listEntries(drafts, exportRecords, { brandKitId: null, ...filter }).map(({ id }) => id);
}

test('a design has the status of its newest export', () => {
  const exportRecords = [buildExport('newer', MARCH), buildExport('older', FEBRUARY)];

  expect(findStatusExportId(buildDraft(), exportRecords)).toBe('newer');
});

test('a design that was edited after its export is a draft again', () => {
  expect(findStatusExportId(buildDraft(), [buildExport('poster', JANUARY)])).toBeNull();
});

test('a design that was only renamed after its export keeps the status from the server', () => {
  const draft = buildDraft({}, { status: 'ready' });

  expect(findStatusExportId(draft, [buildExport('poster', JANUARY)])).toBe('poster');
});

test('a render in progress is shown also after an edit and a newer export', () => {
  const exportRecords = [buildExport('poster', MARCH), buildExport('video', JANUARY, 'rendering')];

  expect(findStatusExportId(buildDraft(), exportRecords)).toBe('video');
});

test('Drafts omits the exported designs', () => {
  const drafts = [buildDraft(), buildDraft({ id: 'unexported' })];

  expect(listIds(drafts, [buildExport('poster', MARCH)], { section: 'drafts' })).toEqual([
    'unexported',
  ]);
});

test('Exports lists every export, also those of an earlier version', () => {
  const exportRecords = [buildExport('newer', MARCH), buildExport('older', JANUARY)];

  expect(listIds([buildDraft()], exportRecords, { section: 'exports' })).toEqual([
    'newer',
    'older',
  ]);
});

test("the brand filter omits the exports of another kit's designs", () => {
  const drafts = [buildDraft({ brandKitId: 'cafe' })];
  const filter = { section: 'exports', brandKitId: 'salon' };

  expect(listIds(drafts, [buildExport('poster', MARCH)], filter)).toEqual([]);
});

function buildClientExport(id, brandKitId) {
  const record = buildExport(id, MARCH);
  return { ...record, item: { ...record.item, brandKitId } };
}

test("the brand filter lists an export under the kit that it shows, not its design's", () => {
  const exportRecords = [buildClientExport('salon', 'kit-2'), buildClientExport('cafe', 'kit-1')];
  const filter = { section: 'exports', brandKitId: 'kit-2' };

  expect(listIds([buildDraft({ brandKitId: 'kit-1' })], exportRecords, filter)).toEqual(['salon']);
});

test("a design's status never opens another kit's poster", () => {
  const exportRecords = [buildClientExport('salon', 'kit-2'), buildClientExport('cafe', 'kit-1')];

  expect(findStatusExportId(buildDraft({ brandKitId: 'kit-1' }), exportRecords)).toBe('cafe');
});

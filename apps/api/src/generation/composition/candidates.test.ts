import { expect, test } from 'vitest';
import { buildTask } from '../../../test/posterBriefs';
import { loadContent } from '../../catalog/content/loadContent';
import { CONTENT_TYPES } from '../../catalog/content/schemas';
import { POSTER_STYLES } from '../posterBrief';
import { listCandidates } from './candidates';
import { listDefaultHeroIds } from './defaultHeroes';
import { FLOW_LAYOUTS } from './flow';

const content = loadContent();

function listLooks(brief, input) {
  return listCandidates(content, buildTask(brief, input)).map(({ look }) => look);
}

function listDistinct(looks, getValue) {
  return [...new Set(looks.flatMap(getValue))].sort();
}

function listFlowLayoutIds(looks) {
  return listDistinct(looks, ({ layoutId }) => (layoutId in FLOW_LAYOUTS ? layoutId : []));
}

test('every occasion has candidates in every flow layout', () => {
  for (const { id } of content.occasions) {
    expect(listFlowLayoutIds(listLooks({ occasionId: id })), id).toEqual(Object.keys(FLOW_LAYOUTS));
  }
});

test('a night scene has candidates in a named light colour', () => {
  const designHints = { colors: ['#FFFFFF'], style: null };

  expect(listFlowLayoutIds(listLooks({ contentType: 'good-night', designHints }))).toEqual(
    Object.keys(FLOW_LAYOUTS),
  );
});

test('the default hero replaces one that no set can show', () => {
  expect(listFlowLayoutIds(listLooks({ heroIds: ['gulal-bowls'] }))).toEqual(
    Object.keys(FLOW_LAYOUTS),
  );
});

test('every default hero is a hero of the catalog', () => {
  const heroIds = CONTENT_TYPES.flatMap((contentType) =>
    content.categories.flatMap(({ id }) => listDefaultHeroIds(contentType, id)),
  );

  expect(heroIds.filter((heroId) => content.artwork[heroId]?.kind !== 'hero')).toEqual([]);
});

test('a named product excludes the other products of its category', () => {
  const looks = listLooks({ heroIds: ['dosa-on-leaf'] }, { categoryId: 'restaurant' });

  expect(listDistinct(looks, ({ slots }) => slots.hero)).toEqual(['dosa-on-leaf']);
});

test("a product of the shop's category excludes those of other categories", () => {
  const heroIds = ['idli-vada-plate', 'suitcases-and-aeroplane'];
  const looks = listLooks({ heroIds }, { categoryId: 'travel' });

  expect(listDistinct(looks, ({ slots }) => slots.hero)).toEqual(['suitcases-and-aeroplane']);
});

test.each(POSTER_STYLES)('Eid has no artwork of another faith in the %s style', (style) => {
  const looks = listLooks({ occasionId: 'eid-al-fitr', heroIds: ['single-diya'] }, { style });
  const artworkIds = listDistinct(looks, ({ slots }) => Object.values(slots));

  expect(artworkIds.filter((id) => /diya|toran|mandala|kolam|rangoli|bauble/.test(id))).toEqual([]);
});

test('a solemn day has no garland or rays, even in the playful style', () => {
  const looks = listLooks({ occasionId: 'good-friday' }, { style: 'playful' });

  expect(looks.filter(({ slots, hasRays }) => slots.header ?? hasRays)).toEqual([]);
});

test('a solemn day does not take a bright brand colour', () => {
  const looks = listLooks({ occasionId: 'good-friday' }, { brandColor: '#FF2DC8' });

  expect(listDistinct(looks, ({ palette }) => palette.kind)).toEqual(['catalog']);
});

test('a named colour leaves only palettes of that colour', () => {
  const designHints = { colors: ['#1E8E3E'], style: null };
  const looks = listLooks({ designHints }, { brandColor: '#D9145A' });

  expect(listDistinct(looks, ({ palette }) => palette.color ?? palette.paletteId)).toEqual([
    '#1E8E3E',
  ]);
});

test('a style that the prompt names overrides that of the request', () => {
  const looks = listLooks({ designHints: { colors: [], style: 'bold' } }, { style: 'elegant' });

  expect(listDistinct(looks, ({ typefaceId }) => typefaceId)).toEqual(['athletic', 'modern']);
});

test('the minimal style has no ornaments', () => {
  const looks = listLooks({ occasionId: 'diwali' }, { style: 'minimal' });

  expect(looks.filter(({ slots }) => slots.header ?? slots.backdrop)).toEqual([]);
});

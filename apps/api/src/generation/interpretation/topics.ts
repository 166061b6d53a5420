import type { ContentType } from '../../catalog/content/schemas';
import type { Topic } from './vocabularySchema';

/** `showcase` presents goods or a service, when no word shows another purpose. */
export type PosterTopic = Topic | 'showcase';

export const CONTENT_TYPES_BY_TOPIC: Record<PosterTopic, ContentType> = {
  offer: 'offer',
  showcase: 'offer',
  event: 'event',
  opening: 'launch',
  arrival: 'launch',
  admission: 'launch',
  launch: 'launch',
  closed: 'notice',
  moved: 'notice',
  timings: 'notice',
  reminder: 'notice',
  notice: 'notice',
  condolence: 'notice',
  special: 'daily-update',
  rates: 'daily-update',
  menu: 'offer',
  birthday: 'birthday',
  anniversary: 'anniversary',
  milestone: 'anniversary',
  thanks: 'anniversary',
  congratulations: 'anniversary',
  quote: 'quote',
  hiring: 'hiring',
  goodMorning: 'good-morning',
  goodNight: 'good-night',
  greeting: 'festival-greeting',
};

/** These prompts are sentences, which lose their sense if a date or a cue is taken out. */
export function isStatement(topic: PosterTopic): boolean {
  return ['notice', 'condolence', 'reminder', 'timings', 'moved', 'quote'].includes(topic);
}

/** These posters address people, and sell nothing. */
export function isWish(topic: PosterTopic): boolean {
  const contentType = CONTENT_TYPES_BY_TOPIC[topic];
  return ['birthday', 'anniversary', 'good-morning', 'good-night', 'festival-greeting'].includes(
    contentType,
  );
}

/** These posters address one person or couple by name. */
export function isPersonal(topic: PosterTopic): boolean {
  return ['birthday', 'anniversary', 'congratulations'].includes(topic);
}

/** Returns the kind of term that a headline on `topic` names. */
export function getSubjectKind(topic: PosterTopic): 'event' | 'role' | 'product' {
  if (topic === 'event') {
    return 'event';
  }
  return topic === 'hiring' ? 'role' : 'product';
}

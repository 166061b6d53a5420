import { suggestParticles, type Layer, type ParticleKind } from '@toran/design';
import type { ContentType, Message, Mood } from '../content/schemas';
import { isGreeting, isSolemn } from './script';

// Only free tracks: unlocking a template with credits does not permit rendering a premium track.
const TRACK_IDS_BY_MOOD: Record<Mood, string> = {
  bold: 'bazaar-bounce',
  professional: 'open-for-business',
  elegant: 'morning-chai',
  traditional: 'dhol-dhamaka',
  islamic: 'crescent-moon',
  christmas: 'star-lantern',
  party: 'bazaar-bounce',
  national: 'open-for-business',
  calm: 'morning-chai',
  night: 'morning-chai',
  solemn: 'quiet-lamp',
};

const TRACK_IDS_BY_CONTENT_TYPE: Partial<Record<ContentType, string>> = {
  birthday: 'cake-and-candles',
  anniversary: 'cake-and-candles',
  notice: 'open-for-business',
  hiring: 'open-for-business',
};

// prettier-ignore
const OCCASION_IDS_BY_TRACK: Record<string, string[]> = {
  'harvest-melam': [
    'pongal', 'makar-sankranti', 'magh-bihu', 'bohag-bihu', 'onam', 'vishu', 'puthandu', 'ugadi',
    'tamil-deepavali', 'kannada-rajyotsava',
  ],
  'temple-dawn': [
    'vasant-panchami', 'maha-shivaratri', 'ram-navami', 'hanuman-jayanti', 'akshaya-tritiya',
    'rath-yatra', 'guru-purnima', 'janmashtami', 'karwa-chauth', 'dhanteras', 'govardhan-puja',
    'chhath-puja', 'raksha-bandhan', 'bhai-dooj',
  ],
  'dhol-dhamaka': ['holi'],
  'cake-and-candles': ['childrens-day', 'friendship-day'],
};

const PARTICLES_BY_MOOD: Partial<Record<Mood, ParticleKind>> = {
  traditional: 'petals',
  islamic: 'sparkles',
  christmas: 'snow',
  party: 'confetti',
  night: 'sparkles',
};

export function selectTrackId(message: Message): string {
  if (isSolemn(message)) {
    return TRACK_IDS_BY_MOOD.solemn;
  }
  const [mood = 'bold'] = message.moods;
  const occasionTrackId = Object.entries(OCCASION_IDS_BY_TRACK).find(([, occasionIds]) =>
    occasionIds.includes(message.occasionId ?? ''),
  )?.[0];
  return (
    occasionTrackId ?? TRACK_IDS_BY_CONTENT_TYPE[message.contentType] ?? TRACK_IDS_BY_MOOD[mood]
  );
}

/** Celebrations follow their artwork, and then their mood. Everyday business gets only soft light. */
export function selectParticles(message: Message, openingLayers: Layer[]): ParticleKind {
  if (isSolemn(message)) {
    return 'none';
  }
  if (!message.occasionId && !isGreeting(message)) {
    return message.offer && message.moods[0] === 'bold' ? 'confetti' : 'bokeh';
  }
  const [mood = 'bold'] = message.moods;
  const suggestion = suggestParticles(openingLayers);
  return suggestion === 'bokeh' ? (PARTICLES_BY_MOOD[mood] ?? suggestion) : suggestion;
}

import { randomUUID } from 'expo-crypto';

import type {
  AiJob,
  BrandKit,
  BrandKitInput,
  Category,
  ChatMessage,
  CreditPage,
  DailyPoster,
  Design,
  DesignInput,
  Export,
  Media,
  MediaPurpose,
  MusicTrack,
  Occasion,
  ReportInput,
  Session,
  Template,
  User,
} from '../../src/api/types';
import { SAMPLE_MUSIC_TRACKS } from './musicHandlers';
import { SAMPLE_CATEGORIES, SAMPLE_OCCASIONS, SAMPLE_TEMPLATES } from './sampleCatalog';

type LedgerEntry = CreditPage['items'][number];

export type Records = {
  users: User[];
  userIdsByAccessToken: Map<string, string>;
  userIdsByRefreshToken: Map<string, string>;
  passwordsByUserId: Map<string, string>;
  brandKits: BrandKit[];
  media: (Media & { userId: string; purpose: MediaPurpose })[];
  /** Designs and tombstones, in the order of their last change. */
  designs: (Design & { changeSequence: number })[];
  /** Exports and tombstones, in the order of their last change. */
  exports: (Export & { userId: string; idempotencyKey: string | null; changeSequence: number })[];
  musicTracks: MusicTrack[];
  /** Newest first. */
  ledgerEntries: LedgerEntry[];
  purchases: { userId: string; productId: string; storeTransactionId: string }[];
  categories: Omit<Category, 'templateCount'>[];
  occasions: Occasion[];
  dailyPosters: DailyPoster[];
  templates: Template[];
  /** Newest first. */
  aiJobs: (Omit<AiJob, 'balance'> & { idempotencyKey: string | null })[];
  /** Newest first. */
  chatMessages: (ChatMessage & { idempotencyKey: string | null })[];
  reports: (ReportInput & { userId: string })[];
};

export function createRecords(): Records {
  return {
    users: [],
    userIdsByAccessToken: new Map(),
    userIdsByRefreshToken: new Map(),
    passwordsByUserId: new Map(),
    brandKits: [],
    media: [],
    designs: [],
    exports: [],
    musicTracks: [...SAMPLE_MUSIC_TRACKS],
    ledgerEntries: [],
    purchases: [],
    categories: [...SAMPLE_CATEGORIES],
    occasions: [...SAMPLE_OCCASIONS],
    dailyPosters: [],
    templates: [...SAMPLE_TEMPLATES],
    aiJobs: [],
    chatMessages: [],
    reports: [],
  };
}

export function insertUser(records: Records, fields: Partial<User>): User {
  const user: User = {
    id: randomUUID(),
    phone: null,
    email: null,
    createdAt: new Date().toISOString(),
    defaultBrandKitId: null,
    language: 'en',
    categoryId: null,
    isPremium: false,
    premiumUntil: null,
    ...fields,
  };
  records.users.push(user);
  return user;
}

export function createSession(records: Records, user: User): Session {
  const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user };
  records.userIdsByAccessToken.set(session.accessToken, user.id);
  records.userIdsByRefreshToken.set(session.refreshToken, user.id);
  return session;
}

/** The first kit of `user` becomes the default. */
export function storeBrandKit(records: Records, user: User, input: BrandKitInput): BrandKit {
  const brandKit = { updatedAt: new Date().toISOString(), ...input, userId: user.id };
  const index = records.brandKits.findIndex(({ id }) => id === input.id);
  records.brandKits[index === -1 ? records.brandKits.length : index] = brandKit;
  user.defaultBrandKitId ??= brandKit.id;
  return brandKit;
}

function storeChange(records: Records, design: Design): Design {
  const changeSequence = (records.designs.at(-1)?.changeSequence ?? 0) + 1;
  const otherDesigns = records.designs.filter(({ id }) => id !== design.id);
  records.designs = [...otherDesigns, { ...design, changeSequence }];
  return design;
}

export function storeDesign(records: Records, user: User, input: DesignInput): Design {
  return storeChange(records, { ...input, userId: user.id, status: 'draft', deletedAt: null });
}

/** Leaves `updatedAt` unchanged. */
export function storeDesignStatus(
  records: Records,
  designId: string,
  status: Design['status'],
): void {
  const design = records.designs.find(({ id }) => id === designId);
  if (design && design.status !== status) {
    storeChange(records, { ...design, status });
  }
}

export function storeTombstone(records: Records, user: User, designId: string): void {
  const deletedAt = new Date().toISOString();
  storeChange(records, {
    id: designId,
    userId: user.id,
    brandKitId: null,
    templateId: null,
    source: 'blank',
    type: 'poster',
    title: '',
    layersJson: null,
    musicTrackId: null,
    status: 'draft',
    updatedAt: deletedAt,
    deletedAt,
  });
}

export function insertLedgerEntry(
  records: Records,
  user: User,
  fields: Pick<LedgerEntry, 'delta' | 'reason'> & Partial<LedgerEntry>,
): void {
  records.ledgerEntries.unshift({
    id: randomUUID(),
    userId: user.id,
    refId: randomUUID(),
    productId: null,
    description: null,
    refundedReason: null,
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

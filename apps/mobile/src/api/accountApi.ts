import type { AxiosProgressEvent } from 'axios';

import type { SendRequest } from './transport';
import type {
  AiJob,
  AiJobInput,
  AiJobPage,
  ArtworkQuery,
  ArtworkSummary,
  BrandKit,
  BrandKitInput,
  Category,
  CategoryQuery,
  ChatExchange,
  ChatMessageInput,
  ChatMessagePage,
  CreatedExport,
  CreditPage,
  DailyPoster,
  DailyPosterQuery,
  Design,
  DesignCopy,
  DesignCopyInput,
  DesignInput,
  DesignPage,
  Export,
  ExportPage,
  Media,
  MusicTrack,
  Occasion,
  OccasionQuery,
  Page,
  PosterExportInput,
  ProfileInput,
  PurchaseInput,
  PurchaseResult,
  ReportInput,
  Template,
  TemplateFilter,
  TemplatePage,
  UnlockInput,
  UnlockResult,
  User,
  VideoExportInput,
} from './types';

/** `progress` is from 0 to 1. */
export type ReportProgress = (progress: number) => void;

export type WriteOptions = {
  idempotencyKey: string;
  /** The server answers `write_conflict` unless this is the `updatedAt` of its version. */
  baseUpdatedAt?: string;
};

export type AccountApi = {
  getProfile: () => Promise<User>;
  updateProfile: (changes: ProfileInput) => Promise<User>;
  deleteAccount: () => Promise<void>;
  getCredits: (cursor?: string) => Promise<CreditPage>;
  verifyPurchase: (purchase: PurchaseInput) => Promise<PurchaseResult>;
  listBrandKits: () => Promise<Page<BrandKit>>;
  saveBrandKit: (brandKit: BrandKitInput, options: WriteOptions) => Promise<BrandKit>;
  deleteBrandKit: (id: string) => Promise<void>;
  listDesigns: (cursor?: string) => Promise<DesignPage>;
  saveDesign: (design: DesignInput, options: WriteOptions) => Promise<Design>;
  deleteDesign: (id: string) => Promise<void>;
  listExports: (cursor?: string) => Promise<ExportPage>;
  getExport: (id: string) => Promise<Export>;
  createExport: (
    input: PosterExportInput | VideoExportInput,
    idempotencyKey: string,
  ) => Promise<CreatedExport>;
  deleteExport: (id: string) => Promise<void>;
  uploadMedia: (form: FormData, onProgress?: ReportProgress) => Promise<Media>;
  downloadFile: (url: string, onProgress?: ReportProgress) => Promise<ArrayBuffer>;
  composeDesignCopy: (input: DesignCopyInput) => Promise<DesignCopy>;
  listMusicTracks: () => Promise<Page<MusicTrack>>;
  listArtwork: (query: ArtworkQuery) => Promise<Page<ArtworkSummary>>;
  listCategories: (query?: CategoryQuery) => Promise<Page<Category>>;
  listOccasions: (query: OccasionQuery) => Promise<Page<Occasion>>;
  listTemplates: (filter: TemplateFilter, cursor?: string) => Promise<TemplatePage>;
  listDailyPosters: (query: DailyPosterQuery) => Promise<Page<DailyPoster>>;
  getTemplate: (id: string) => Promise<Template>;
  /** `input.designId` is also the idempotency key. */
  unlockTemplate: (id: string, input: UnlockInput) => Promise<UnlockResult>;
  createAiJob: (input: AiJobInput, idempotencyKey: string) => Promise<AiJob>;
  getAiJob: (id: string) => Promise<AiJob>;
  listAiJobs: (cursor?: string) => Promise<AiJobPage>;
  listChatMessages: (cursor?: string) => Promise<ChatMessagePage>;
  sendChatMessage: (input: ChatMessageInput, idempotencyKey: string) => Promise<ChatExchange>;
  clearChat: () => Promise<void>;
  createReport: (input: ReportInput) => Promise<void>;
};

/** A 10 MB export takes this long at 140 kbit/s. */
const TRANSFER_TIMEOUT_MS = 600_000;

function forwardProgress(onProgress?: ReportProgress): (event: AxiosProgressEvent) => void {
  return ({ progress }) => onProgress?.(progress ?? 0);
}

function getWriteHeaders(options: WriteOptions): Record<string, string | undefined> {
  return { 'Idempotency-Key': options.idempotencyKey, 'Base-Updated-At': options.baseUpdatedAt };
}

export function createAccountApi(send: SendRequest): AccountApi {
  return {
    getProfile: () => send({ url: '/profile' }),
    updateProfile: (data) => send({ method: 'patch', url: '/profile', data }),
    deleteAccount: () => send({ method: 'delete', url: '/account' }),
    getCredits: (cursor) => send({ url: '/credits', params: { cursor } }),
    verifyPurchase: (data) => send({ method: 'post', url: '/purchases/verify', data }),
    listBrandKits: () => send({ url: '/brand-kits' }),
    saveBrandKit: (data, options) =>
      send({ method: 'put', url: '/brand-kits', data, headers: getWriteHeaders(options) }),
    deleteBrandKit: (id) => send({ method: 'delete', url: `/brand-kits/${id}` }),
    listDesigns: (cursor) => send({ url: '/designs', params: { cursor } }),
    saveDesign: (data, options) =>
      send({ method: 'put', url: '/designs', data, headers: getWriteHeaders(options) }),
    deleteDesign: (id) => send({ method: 'delete', url: `/designs/${id}` }),
    listExports: (cursor) => send({ url: '/exports', params: { cursor } }),
    getExport: (id) => send({ url: `/exports/${id}` }),
    createExport: (data, idempotencyKey) =>
      send({ method: 'post', url: '/exports', data, headers: getWriteHeaders({ idempotencyKey }) }),
    deleteExport: (id) => send({ method: 'delete', url: `/exports/${id}` }),
    uploadMedia: (data, onProgress) =>
      send({
        method: 'post',
        url: '/media',
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: TRANSFER_TIMEOUT_MS,
        onUploadProgress: forwardProgress(onProgress),
      }),
    downloadFile: (url, onProgress) =>
      send({
        url,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
        onDownloadProgress: forwardProgress(onProgress),
      }),
    composeDesignCopy: (data) => send({ method: 'post', url: '/design-copies', data }),
    listMusicTracks: () => send({ url: '/music' }),
    listArtwork: (params) => send({ url: '/artwork', params }),
    listCategories: (params) => send({ url: '/categories', params }),
    listOccasions: (params) => send({ url: '/occasions', params }),
    listTemplates: (filter, cursor) => send({ url: '/templates', params: { ...filter, cursor } }),
    listDailyPosters: (params) => send({ url: '/daily-posters', params }),
    getTemplate: (id) => send({ url: `/templates/${id}` }),
    unlockTemplate: (id, data) =>
      send({
        method: 'post',
        url: `/templates/${id}/unlock`,
        data,
        headers: getWriteHeaders({ idempotencyKey: data.designId }),
      }),
    createAiJob: (data, idempotencyKey) =>
      send({ method: 'post', url: '/ai/jobs', data, headers: getWriteHeaders({ idempotencyKey }) }),
    getAiJob: (id) => send({ url: `/ai/jobs/${id}` }),
    listAiJobs: (cursor) => send({ url: '/ai/jobs', params: { cursor } }),
    listChatMessages: (cursor) => send({ url: '/assistant/messages', params: { cursor } }),
    sendChatMessage: (data, idempotencyKey) =>
      send({
        method: 'post',
        url: '/assistant/messages',
        data,
        headers: getWriteHeaders({ idempotencyKey }),
      }),
    clearChat: () => send({ method: 'delete', url: '/assistant/messages' }),
    createReport: (data) => send({ method: 'post', url: '/reports', data }),
  };
}

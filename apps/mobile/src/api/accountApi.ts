import type { SendRequest } from './transport';
import type {
  BrandKit,
  BrandKitInput,
  Category,
  CategoryQuery,
  CreditPage,
  Design,
  DesignInput,
  DesignPage,
  Media,
  Occasion,
  OccasionQuery,
  Page,
  ProfileInput,
  PurchaseInput,
  PurchaseResult,
  Template,
  TemplateFilter,
  TemplatePage,
  UnlockInput,
  UnlockResult,
  User,
} from './types';

export type AccountApi = {
  getProfile: () => Promise<User>;
  updateProfile: (changes: ProfileInput) => Promise<User>;
  deleteAccount: () => Promise<void>;
  getCredits: (cursor?: string) => Promise<CreditPage>;
  verifyPurchase: (purchase: PurchaseInput) => Promise<PurchaseResult>;
  listBrandKits: () => Promise<Page<BrandKit>>;
  saveBrandKit: (brandKit: BrandKitInput) => Promise<BrandKit>;
  deleteBrandKit: (id: string) => Promise<void>;
  listDesigns: (cursor?: string) => Promise<DesignPage>;
  saveDesign: (design: DesignInput, idempotencyKey: string) => Promise<Design>;
  deleteDesign: (id: string) => Promise<void>;
  uploadMedia: (form: FormData) => Promise<Media>;
  downloadFile: (url: string) => Promise<ArrayBuffer>;
  listCategories: (query?: CategoryQuery) => Promise<Page<Category>>;
  listOccasions: (query: OccasionQuery) => Promise<Page<Occasion>>;
  listTemplates: (filter: TemplateFilter, cursor?: string) => Promise<TemplatePage>;
  getTemplate: (id: string) => Promise<Template>;
  /** `input.designId` is also the idempotency key. */
  unlockTemplate: (id: string, input: UnlockInput) => Promise<UnlockResult>;
};

const TRANSFER_TIMEOUT_MS = 120_000;

export function createAccountApi(send: SendRequest): AccountApi {
  return {
    getProfile: () => send({ url: '/profile' }),
    updateProfile: (data) => send({ method: 'patch', url: '/profile', data }),
    deleteAccount: () => send({ method: 'delete', url: '/account' }),
    getCredits: (cursor) => send({ url: '/credits', params: { cursor } }),
    verifyPurchase: (data) => send({ method: 'post', url: '/purchases/verify', data }),
    listBrandKits: () => send({ url: '/brand-kits' }),
    saveBrandKit: (data) => send({ method: 'put', url: '/brand-kits', data }),
    deleteBrandKit: (id) => send({ method: 'delete', url: `/brand-kits/${id}` }),
    listDesigns: (cursor) => send({ url: '/designs', params: { cursor } }),
    saveDesign: (data, idempotencyKey) =>
      send({
        method: 'put',
        url: '/designs',
        data,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    deleteDesign: (id) => send({ method: 'delete', url: `/designs/${id}` }),
    uploadMedia: (data) =>
      send({
        method: 'post',
        url: '/media',
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    downloadFile: (url) => send({ url, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS }),
    listCategories: (params) => send({ url: '/categories', params }),
    listOccasions: (params) => send({ url: '/occasions', params }),
    listTemplates: (filter, cursor) => send({ url: '/templates', params: { ...filter, cursor } }),
    getTemplate: (id) => send({ url: `/templates/${id}` }),
    unlockTemplate: (id, data) =>
      send({
        method: 'post',
        url: `/templates/${id}/unlock`,
        data,
        headers: { 'Idempotency-Key': data.designId },
      }),
  };
}

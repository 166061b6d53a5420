import type { components, operations } from './schema.generated';

type Schemas = components['schemas'];

export type AiJob = Schemas['AiJob'];
export type AiJobInput = Schemas['AiJobInput'];
export type AiJobPage = Schemas['AiJobPage'];
export type AiJobSummary = Schemas['AiJobSummary'];
export type ArtworkSummary = Schemas['ArtworkSummary'];
export type ArtworkQuery = QueryOf<'listArtwork'>;
export type BrandKit = Schemas['BrandKit'];
export type BrandKitInput = Schemas['BrandKitInput'];
export type Category = Schemas['Category'];
export type ChatExchange = Schemas['ChatExchange'];
export type ChatMessage = Schemas['ChatMessage'];
export type ChatMessageInput = Schemas['ChatMessageInput'];
export type ChatMessagePage = Schemas['ChatMessagePage'];
export type CodeDelivery = Schemas['CodeDelivery'];
export type CodeRecipient = Schemas['CodeRecipient'];
export type CodeVerification = Schemas['CodeVerification'];
export type Credentials = Schemas['Credentials'];
export type CreditEntry = Schemas['CreditEntry'];
export type CreditPage = Schemas['CreditPage'];
export type DailyPoster = Schemas['DailyPoster'];
export type Design = Schemas['Design'];
export type DesignInput = Schemas['DesignInput'];
export type DesignPage = Schemas['DesignPage'];
export type ErrorBody = Schemas['ApiError'];
export type CreatedExport = Schemas['CreatedExport'];
export type Export = Schemas['Export'];
export type ExportPage = Schemas['ExportPage'];
export type DesignCopyInput = Schemas['DesignCopyInput'];
export type DesignCopy = Schemas['DesignCopy'];
export type KeptText = DesignCopy['keptTexts'][number];
export type MusicTrack = Schemas['MusicTrack'];
export type PosterExportInput = Schemas['PosterExportInput'];
export type VideoExportInput = Schemas['VideoExportInput'];
export type Media = Schemas['Media'];
export type Occasion = Schemas['Occasion'];
export type PosterStyle = Schemas['PosterStyle'];
export type ProductId = Schemas['ProductId'];
export type ProfileInput = Schemas['ProfileInput'];
export type PurchaseInput = Schemas['PurchaseInput'];
export type PurchaseResult = Schemas['PurchaseResult'];
export type ReportInput = Schemas['ReportInput'];
export type ReportReason = Schemas['ReportReason'];
export type ReportTarget = Schemas['ReportTarget'];
export type Session = Schemas['Session'];
export type Suggestion = Schemas['Suggestion'];
export type Template = Schemas['Template'];
export type TemplatePage = Schemas['TemplatePage'];
export type TemplateSummary = Schemas['TemplateSummary'];
export type UnlockInput = Schemas['UnlockInput'];
export type UnlockResult = Schemas['UnlockResult'];
export type User = Schemas['User'];

export type Page<TItem> = { items: TItem[]; nextCursor: string | null };

type QueryOf<TOperation extends keyof operations> = NonNullable<
  operations[TOperation]['parameters']['query']
>;

export type CategoryQuery = QueryOf<'listCategories'>;
export type DailyPosterQuery = QueryOf<'listDailyPosters'>;
export type OccasionQuery = QueryOf<'listOccasions'>;
export type TemplateFilter = Omit<QueryOf<'listTemplates'>, 'cursor'>;

export type MediaPurpose = NonNullable<
  operations['uploadMedia']['requestBody']['content']['multipart/form-data']['purpose']
>;

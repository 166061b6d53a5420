import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { AccountApi } from '../../api/accountApi';
import type { BrandKitStore } from '../brandKitStore';
import type { DeviceState } from '../deviceStateStore';
import type { DraftStore } from '../draftStore';
import type { ExportStore } from '../exportStore';
import type { ImageFiles } from '../imageFiles';
import type { MediaUploads } from '../mediaUploads';
import type { ReportConflict } from './conflicts';

export type SyncDependencies = {
  userId: string;
  /** Aborts when the account is closed. */
  signal: AbortSignal;
  api: AccountApi;
  queryClient: QueryClient;
  deviceState: StoreApi<DeviceState>;
  brandKits: BrandKitStore;
  drafts: DraftStore;
  exports: ExportStore;
  imageFiles: ImageFiles;
  mediaUploads: MediaUploads;
  reportConflict: ReportConflict;
};

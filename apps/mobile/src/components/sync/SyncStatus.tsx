import { EventNotice } from './EventNotice';
import { StorageNotice } from './StorageNotice';
import { UploadStatus } from './UploadStatus';

/** Upload progress, failures with Retry, conflicts and storage faults. Empty when all is well. */
export function SyncStatus() {
  return (
    <>
      <StorageNotice />
      <UploadStatus />
      <EventNotice />
    </>
  );
}

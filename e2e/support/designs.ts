import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type {
  Design,
  DesignInput,
  DesignPage,
  Template,
  TemplatePage,
} from '../../apps/mobile/src/api/types';
import type { TestAccount } from './account';

/** Stores a poster from the first free English restaurant template, through the API. */
export async function createDesign(
  account: TestAccount,
  fields: Pick<DesignInput, 'title'> & Partial<DesignInput>,
): Promise<Design> {
  const path = '/templates?categoryId=restaurant&language=en&type=poster&tier=free';
  const { items } = await account.callApi<TemplatePage>('GET', path);
  const { id, layersJson } = await account.callApi<Template>('GET', `/templates/${items[0]!.id}`);
  return account.callApi<Design>('PUT', '/designs', {
    id: randomUUID(),
    brandKitId: account.brandKit.id,
    templateId: id,
    source: 'template',
    type: 'poster',
    layersJson,
    musicTrackId: null,
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

/** Waits until the app has sent a design that satisfies `isExpected`, and returns it. */
export async function waitForSyncedDesign(
  account: TestAccount,
  isExpected: (design: Design) => boolean = () => true,
): Promise<Design> {
  const findDesign = async (): Promise<Design | undefined> =>
    (await account.callApi<DesignPage>('GET', '/designs')).items.find(isExpected);
  await expect.poll(findDesign).toBeDefined();
  return (await findDesign())!;
}

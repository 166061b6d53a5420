import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Design, DesignInput, Template, TemplatePage } from '../../apps/mobile/src/api/types';
import { signIn, type TestAccount } from './account';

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

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openMyDesigns(page: Page, account: TestAccount): Promise<void> {
  await signIn(page, account.mobileNumber);
  await openTab(page, 'My Designs');
}

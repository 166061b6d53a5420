import type { Design, Template, TemplatePage } from '../../apps/mobile/src/api/types';
import { addBrandKit, buyProduct, createAccount, type TestAccount } from '../support/account';
import { createDesign } from '../support/designs';
import type { Variant } from './variants';

export type AccountOptions = {
  /** Defaults to `credits`, which is a balance of 20. */
  plan?: 'free' | 'credits' | 'premium';
  hasOtherBrands?: boolean;
  /** Adds two posters and a video, named by the variant's `designTitles`. */
  hasDesigns?: boolean;
};

export type SampleAccount = TestAccount & { designs: Design[] };

const PRODUCT_IDS = { credits: 'credits-20', premium: 'premium-monthly' };
const BRAND_COLORS = ['#0F6B6B', '#2750B0'];
const DESIGN_TYPES = ['poster', 'poster', 'video'] as const;

async function createSampleDesign(
  account: TestAccount,
  { language, designTitles }: Variant,
  index: number,
): Promise<Design> {
  const type = DESIGN_TYPES[index]!;
  const path = `/templates?categoryId=restaurant&language=${language}&type=${type}&tier=free`;
  const { items } = await account.callApi<TemplatePage>('GET', path);
  const templateId = items[index % items.length]!.id;
  const { layersJson } = await account.callApi<Template>('GET', `/templates/${templateId}`);
  const musicTrackId = layersJson.video?.music?.trackId ?? null;
  const title = designTitles[index]!;
  return createDesign(account, { title, type, templateId, layersJson, musicTrackId });
}

export async function createSampleAccount(
  variant: Variant,
  { plan = 'credits', hasOtherBrands, hasDesigns }: AccountOptions = {},
): Promise<SampleAccount> {
  const { language, brandKit, otherBrandNames } = variant;
  const account = await createAccount({ profile: { language }, brandKit });
  if (plan !== 'free') {
    await buyProduct(account, PRODUCT_IDS[plan]);
  }
  for (const [index, name] of hasOtherBrands ? otherBrandNames.entries() : []) {
    await addBrandKit(account, { name, primaryColor: BRAND_COLORS[index] });
  }
  const designs: Design[] = [];
  for (const index of hasDesigns ? DESIGN_TYPES.keys() : []) {
    designs.push(await createSampleDesign(account, variant, index));
  }
  return { ...account, designs };
}

import type { BrandDetails } from '@toran/design';

export const SAMPLE_BRAND: BrandDetails = {
  name: 'Sample Store',
  logoPath: null,
  phone: '+919000000021',
  address: '7, Station Road, Pune',
  email: null,
  website: null,
  tagline: null,
};

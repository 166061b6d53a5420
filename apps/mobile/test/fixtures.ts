import { randomUUID } from 'expo-crypto';

import { SAMPLE_TEMPLATES } from '../dev/inMemoryBackend';
import type { AiJobInput, BrandKitInput, DesignInput } from '../src/api/types';
import type { ImageFile, PickImageResult } from '../src/services/types';
import { imagesByUri, SIGNATURES } from './fakeImageManipulator';

export const TEST_PHONE = '+919000000012';

export const POSTER_IMAGE: ImageFile = {
  uri: 'file:///cache/poster.png',
  width: 1080,
  height: 1350,
  format: 'png',
};

export const AI_JOB_INPUT: AiJobInput = {
  prompt: 'Diwali sale',
  categoryId: 'restaurant',
  language: 'en',
  style: 'festive',
  aspect: '4:5',
};

export function buildBrandKit(fields: Partial<BrandKitInput> = {}): BrandKitInput {
  return {
    id: randomUUID(),
    name: 'Sample Cafe',
    logoPath: null,
    phone: null,
    email: null,
    website: null,
    address: null,
    tagline: null,
    primaryColor: '#8E0F35',
    ...fields,
  };
}

/** By default, a design that was started from the template `restaurant-en`. */
export function buildDesign(fields: Partial<DesignInput> = {}): DesignInput {
  const { id: templateId, title, layersJson } = SAMPLE_TEMPLATES[0]!;
  return {
    id: randomUUID(),
    brandKitId: null,
    templateId,
    source: 'template',
    type: 'poster',
    title,
    layersJson,
    musicTrackId: null,
    updatedAt: '2025-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** Creates a photo that `preparePhoto` can read, and returns it as a `device.pickImageResult`. */
export function createPickedPhoto(
  fields: Partial<Parameters<typeof imagesByUri.set>[1]> = {},
): PickImageResult {
  const uri = `file:///cache/ImagePicker/${randomUUID()}.jpg`;
  imagesByUri.set(uri, { signature: SIGNATURES.jpeg, width: 1600, height: 1200, ...fields });
  return { status: 'picked', uri };
}

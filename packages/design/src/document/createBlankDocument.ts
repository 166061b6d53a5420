import type { LanguageCode } from '../languages';
import { DOCUMENT_VERSION, type Aspect, type BrandOverlay, type DesignDocument } from './document';

export const DEFAULT_BRAND_OVERLAY: BrandOverlay = {
  isVisible: true,
  style: 'bar',
  nameFontId: 'poppins-bold',
  backgroundColor: '#2A0518',
  textColor: '#FFF4DC',
  accentColor: '#FFCF5C',
  accentTextColor: '#2A0518',
  headerTextColor: '#2A0518',
  topInset: 0,
  bottomInset: 0,
};

export function createBlankDocument(aspect: Aspect, language: LanguageCode): DesignDocument {
  return {
    version: DOCUMENT_VERSION,
    aspect,
    language,
    palette: ['#2A0518', '#8E0F35', '#FFCF5C'],
    scenes: [{ id: 'scene-1', backgroundColor: '#FFFDF4', layers: [] }],
    brandOverlay: DEFAULT_BRAND_OVERLAY,
  };
}

export * from './placeQrCode';
export * from './qrCodeFrame';
export * from './qrPayload';
export * from './resolveQrCodeLayers';

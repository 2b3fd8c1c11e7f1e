import appJson from '../../app.json';

export const APP_VERSION = appJson.expo.version;
export const SUPPORT_EMAIL = appJson.expo.extra.supportEmail;
export const PREMIUM_PRODUCT_ID = appJson.expo.extra.premiumProductId;

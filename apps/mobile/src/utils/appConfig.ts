import appJson from '../../app.json';

export const APP_VERSION = appJson.expo.version;
export const SUPPORT_EMAIL = appJson.expo.extra.supportEmail;

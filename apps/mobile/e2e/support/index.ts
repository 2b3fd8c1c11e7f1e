export { expect } from '@playwright/test';

export type { Account } from './accounts';
export { dropNextResponse, goOffline, goOnline, restartApp } from './device';
export { test } from './fixtures';
export { getButton } from './locators';
export { pickPhoto } from './photos';
export { captureScreen, captureSection, captureText } from './screenshots';

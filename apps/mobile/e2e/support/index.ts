export { expect } from '@playwright/test';

export type { Account } from './accounts';
export { goOffline, goOnline, restartApp } from './device';
export { test } from './fixtures';
export { getButton } from './locators';
export { createJpeg, pickPhoto } from './photos';
export { captureScreen } from './screenshots';

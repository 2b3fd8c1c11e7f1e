import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';

import { mockServer } from '@/testing/mockServer';

// FlashList measures itself in animation frames, for which a test cannot wait.
const FLASH_LIST_ACT_WARNING =
  /An update to \S*(FlashList|RecyclerView|ViewHolder)\S* inside a test/;

configure({ asyncUtilTimeout: 10_000 });
failOnConsole({ silenceMessage: (message) => FLASH_LIST_ACT_WARNING.test(message) });

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
afterEach(() => mockServer.resetHandlers());
afterAll(() => mockServer.close());

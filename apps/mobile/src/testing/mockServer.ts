import { setupServer } from 'msw/node';

/** Has no default handlers: a test adds its own with `mockServer.use`. */
export const mockServer = setupServer();

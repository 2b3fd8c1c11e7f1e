export { API_URL, setOnline, TEST_TOKEN } from './environment';
export { createTestUsage, createTestUser } from './factories';
export { createFakeServices } from './fakeServices';
export { mockError, mockJson, mockList, mockNoContent, mockPendingResponse } from './mockResponses';
export { mockServer } from './mockServer';
export { renderHookWithProviders, renderScreen, renderWithProviders } from './render';
export { pressButton, pressControl } from './userActions';

import { defineConfig } from 'orval';

export default defineConfig({
  api: {
    input: '../api/openapi.yaml',
    output: {
      target: 'src/api/generated/index.ts',
      client: 'axios-functions',
      clean: true,
      override: { mutator: { path: 'src/api/client.ts', name: 'sendRequest' } },
    },
  },
});

import { withDevAddresses } from './startSettings.js';

const devSettings = (given) =>
  withDevAddresses(
    { port: 4000, corsOrigins: [], ...given },
    { lanHost: '192.168.1.5', appPorts: [8081] }
  );

test('song links use the address on the local network', () => {
  expect(devSettings().publicUrl).toBe('http://192.168.1.5:4000');
});

test("the dev server's origin may call the backend", () => {
  expect(devSettings().corsOrigins).toContain('http://localhost:8081');
});

test('origins from CORS_ORIGINS are kept', () => {
  const { corsOrigins } = devSettings({ corsOrigins: ['https://preview.example.com'] });

  expect(corsOrigins).toContain('https://preview.example.com');
});

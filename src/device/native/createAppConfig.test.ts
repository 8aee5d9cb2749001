import {createAppConfig} from './createAppConfig';

it('removes a trailing slash from apiUrl', () => {
  const config = createAppConfig({apiUrl: 'https://api.pricelark.example/', isDebugBuild: false});

  expect(config.apiUrl).toBe('https://api.pricelark.example');
});

it('accepts HTTP in a debug build', () => {
  expect(createAppConfig({apiUrl: 'http://localhost:3000', isDebugBuild: true}).apiUrl).toBe(
    'http://localhost:3000',
  );
});

it('rejects HTTP in a release build', () => {
  expect(() => createAppConfig({apiUrl: 'http://localhost:3000', isDebugBuild: false})).toThrow('https://');
});

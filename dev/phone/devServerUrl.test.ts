import {getDevServerUrl} from './devServerUrl';

it("uses Metro's host with the development server's port", () => {
  expect(getDevServerUrl('http://laptop.test:8081/dev/phone/index.bundle?platform=ios')).toBe(
    'http://laptop.test:8080',
  );
});

it('uses localhost for an embedded bundle', () => {
  expect(getDevServerUrl('file:///Tonerly.app/main.jsbundle')).toBe('http://localhost:8080');
});

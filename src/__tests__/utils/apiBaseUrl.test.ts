import { parseApiBaseUrl } from '@/utils/apiBaseUrl';

describe('parseApiBaseUrl', () => {
  it.each([undefined, '', '  '])('returns null for the unset value %p', setting => {
    expect(parseApiBaseUrl(setting)).toBeNull();
  });

  it.each([
    'https://sync.example.com',
    'https://example.com:8443/nozzlebook',
    'http://localhost:5050',
    'http://127.0.0.1:5050',
    'http://[::1]:5050',
  ])('accepts %s', setting => {
    expect(parseApiBaseUrl(setting)).toBe(setting);
  });

  it('removes a trailing slash', () => {
    expect(parseApiBaseUrl('https://sync.example.com/')).toBe('https://sync.example.com');
  });

  it.each([
    'http://sync.example.com',
    'http://localhost.example.com',
    'http://localhost:80@example.com',
    'https://example.com?token=1',
    'sync.example.com',
  ])('rejects %s', setting => {
    expect(() => parseApiBaseUrl(setting)).toThrow('API_BASE_URL must be an HTTPS URL');
  });
});

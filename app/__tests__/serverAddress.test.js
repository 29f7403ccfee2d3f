import { parseServerAddress } from '../src/services/serverAddress';

test.each([
  ['pos.example.com', 'https://pos.example.com'],
  [' HTTPS://Pos.Example.com/orders ', 'https://pos.example.com'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['١٩٢٫١٦٨٫١٫٢٠:٣٠٠٠', 'http://192.168.1.20:3000'],
  ['http://172.31.0.2', 'http://172.31.0.2'],
  ['http://[fd00::1]:3000', 'http://[fd00::1]:3000'],
  ['office.local:3000', 'http://office.local:3000'],
  ['https://10.0.0.5', 'https://10.0.0.5'],
])('%s means %s', (typed, origin) => {
  expect(parseServerAddress(typed)).toBe(origin);
});

test.each([
  ['http://pos.example.com', 'server_address_insecure'],
  ['http://172.32.0.2', 'server_address_insecure'],
  ['http://192.168.1.20.example.com', 'server_address_insecure'],
  ['http://192.168.1.20@example.com', 'server_address_invalid'],
  ['ftp://192.168.1.20', 'server_address_invalid'],
  ['my server', 'server_address_invalid'],
])('%s is refused as %s', (typed, code) => {
  expect(() => parseServerAddress(typed)).toThrow(expect.objectContaining({ code }));
});

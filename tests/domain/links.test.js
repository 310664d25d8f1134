import { buildCallUrl, buildMapUrl, buildSmsUrl, buildWhatsAppUrl } from '../../src/domain/links';

const OUTLET = { name: 'A&B (east)', address: 'Nizami 1', lat: 40.4, lng: 49.85 };

test.each([
  ['AZ', '050 111 22 33', '994501112233'],
  ['AZ', '+994 (50) 111-22-33', '994501112233'],
  ['AZ', '994501112233', '994501112233'],
  ['AZ', '+994 (0)50 111 22 33', '994501112233'],
  ['AZ', '99 411 22 33', '994994112233'],
  ['AZ', '+90 532 111 22 33', '905321112233'],
  ['TR', '0532 111 22 33', '905321112233'],
  ['GE', '555 01 02 03', '995555010203'],
  ['IQ', '0770 111 2233', '9647701112233'],
  ['IQ', '٠٧٧٠١١١٢٢٣٣', '9647701112233'],
  ['IQ', '00964 770 111 2233', '9647701112233'],
])('in %s, WhatsApp opens %s as %s', (country, phone, expectedDigits) => {
  expect(buildWhatsAppUrl(phone, undefined, { country })).toBe(`https://wa.me/${expectedDigits}`);
});

test('a call keeps only the plus and the digits', () => {
  expect(buildCallUrl('+994 (50) 111-22-33')).toBe('tel:+994501112233');
});

test('a call to a list of numbers dials the first', () => {
  expect(buildCallUrl('050 111 22 33, 055 444 55 66')).toBe('tel:0501112233');
});

test('the text of an SMS is percent-encoded', () => {
  expect(buildSmsUrl('0501112233', 'A & B\n#1')).toBe('sms:0501112233?&body=A%20%26%20B%0A%231');
});

test('the text of a WhatsApp message is percent-encoded', () => {
  expect(buildWhatsAppUrl('0501112233', 'A & B', { country: 'AZ' })).toBe(
    'https://wa.me/994501112233?text=A%20%26%20B',
  );
});

test.each([
  ['android', OUTLET, 'geo:40.4,49.85?q=40.4,49.85(A%26B%20east)'],
  ['ios', OUTLET, 'https://maps.apple.com/?ll=40.4,49.85&q=A%26B%20(east)'],
  ['android', { ...OUTLET, lat: null }, 'geo:0,0?q=Nizami%201'],
  ['ios', { ...OUTLET, lat: null }, 'https://maps.apple.com/?q=Nizami%201'],
])('the map link on %s for %j is %s', (platform, outlet, expectedUrl) => {
  expect(buildMapUrl(outlet, platform)).toBe(expectedUrl);
});

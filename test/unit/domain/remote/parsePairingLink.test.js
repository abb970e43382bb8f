import { parsePairingLink } from '../../../../src/domain/remote/parsePairingLink';
import pairingLinks from '../../../fixtures/remote/pairingLinks.json';

const [{ url: validUrl, pairing: validPairing }] = pairingLinks.valid;

test.each(pairingLinks.valid)('reads the link of $pairing.name', ({ url, pairing }) => {
  expect(parsePairingLink(url)).toEqual(pairing);
});

test.each(pairingLinks.invalidKeys)('rejects the key "%s"', key => {
  expect(parsePairingLink(validUrl.replace(validPairing.key, key))).toBeNull();
});

test('rejects an id that is not a UUID', () => {
  expect(parsePairingLink(validUrl.replace(validPairing.id, 'mac'))).toBeNull();
});

test('names a Mac without a name Mac', () => {
  expect(parsePairingLink(validUrl.replace(/name=[^&]*/, 'name=%0A')).name).toBe('Mac');
});

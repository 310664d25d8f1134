import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { localization } from '../../src/device/localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['az-Latn-AZ', 'az'],
  ['ckb-IQ', 'ckb'],
  ['ku-IQ', 'ckb'],
  ['ku-Arab-TR', 'ckb'],
  ['ku-Latn-IQ', 'ku'],
  ['ku-TR', 'ku'],
])('the locale %s has the language %s', (languageTag, expected) => {
  getLocales.mockReturnValue([{ languageTag, languageCode: languageTag.split('-')[0] }]);

  expect(localization.getPreferredLanguages()).toEqual([expected]);
});

test.each([true, false])('setRtl(%s) overrides the direction of the phone', (isRtl) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  localization.setRtl(isRtl);

  expect(allowRTL).toHaveBeenLastCalledWith(isRtl);
  expect(forceRTL).toHaveBeenLastCalledWith(isRtl);
});

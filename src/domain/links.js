import { toLatinDigits } from '../utils/digits';
import { hasCoordinates } from './maps';

const NUMBERING_PLANS = {
  AZ: { callingCode: '994', nationalLength: 9 },
  TR: { callingCode: '90', nationalLength: 10 },
  GE: { callingCode: '995', nationalLength: 9 },
  IQ: { callingCode: '964', nationalLength: 10 },
};

/** Keeps the digits and a leading plus. Of a list such as "050 111 22 33, 055 444 55 66", takes the first. */
const toDialString = (phone) =>
  toLatinDigits(phone.split(/[,;،]/)[0])
    .replace(/[^\d+]/g, '')
    .replace(/(?!^)\+/g, '');

/** The number with its calling code and without the trunk prefix 0, as digits only. */
const toInternationalDigits = (phone, country) => {
  const { callingCode, nationalLength } = NUMBERING_PLANS[country];
  const dialString = toDialString(phone);
  const digits = dialString.replace(/^(\+|00)/, '');
  const hasOwnCallingCode = digits.startsWith(callingCode) && digits.length > nationalLength;
  const isForeign = digits !== dialString && !hasOwnCallingCode;
  if (isForeign) return digits;
  return callingCode + digits.slice(hasOwnCallingCode ? callingCode.length : 0).replace(/^0/, '');
};

export const buildCallUrl = (phone) => `tel:${toDialString(phone)}`;

/** Android reads the body after `?` and iOS after `&`, so the URL has both. */
export const buildSmsUrl = (phone, text) =>
  `sms:${toDialString(phone)}${text ? `?&body=${encodeURIComponent(text)}` : ''}`;

export const buildWhatsAppUrl = (phone, text, company) =>
  `https://wa.me/${toInternationalDigits(phone, company.country)}${text ? `?text=${encodeURIComponent(text)}` : ''}`;

/** Opens the outlet in the phone's maps app: at its coordinates, or else by a search for its address. */
export const buildMapUrl = (outlet, platform) => {
  const isLocated = hasCoordinates(outlet);
  const coordinates = `${outlet.lat},${outlet.lng}`;
  const query = encodeURIComponent(isLocated ? outlet.name : outlet.address);
  if (platform === 'ios') return `https://maps.apple.com/?${isLocated ? `ll=${coordinates}&` : ''}q=${query}`;
  if (!isLocated) return `geo:0,0?q=${query}`;
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  return `geo:${coordinates}?q=${coordinates}(${query.replace(/[()]/g, '')})`;
};

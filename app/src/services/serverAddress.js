import { refuseField } from '@cloud-pos/core/refusal';
import { asciiDigits } from '@cloud-pos/core/text';
import ipaddr from 'ipaddr.js';

const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];
const LOCAL_NAME = /^localhost$|\.(local|lan|internal|home\.arpa)$/;
const refuseAddress = (code, message) => refuseField('serverAddress', code, message);

function isLocal({ hostname }) {
  const host = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? LOCAL_RANGES.includes(ipaddr.process(host).range()) : LOCAL_NAME.test(host);
}

function readUrl(text) {
  try {
    return new URL(text);
  } catch {
    return refuseAddress('server_address_invalid', 'That is not a web address.');
  }
}

/** The origin that a typed address means. Passwords cross the internet only over HTTPS. */
export function parseServerAddress(typed) {
  const text = asciiDigits(typed).trim().replaceAll('٫', '.');
  const hasScheme = text.includes('://');
  const url = readUrl(hasScheme ? text : `https://${text}`);
  if (!/^https?:$/.test(url.protocol) || url.username)
    refuseAddress('server_address_invalid', 'That is not a web address.');
  if (!hasScheme) return isLocal(url) ? readUrl(`http://${text}`).origin : url.origin;
  if (url.protocol === 'http:' && !isLocal(url))
    refuseAddress('server_address_insecure', 'Plain HTTP is for local addresses only.');
  return url.origin;
}

import { refuseField } from '@cloud-pos/core/refusal';
import ipaddr from 'ipaddr.js';
import { runtime } from '../runtime.js';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Whether an IP address is on the open internet, and not this machine, its network or a tunnel into one. */
export function isPublicAddress(text) {
  const address = ipaddr.process(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

/** For a URL's hostname. Other names can be judged only once they are resolved. */
export function isPrivateLiteral(hostname) {
  const bare = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(bare) && !isPublicAddress(bare);
}

/** Checks an address as an account saves it, so that a mistake is shown beside its field. */
export function requireAllowedUrl(text, path = 'url') {
  const url = URL.canParse(text) && new URL(text);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    refuseField(
      path,
      'url_invalid',
      'The address must start with https:// and hold no user name or password.',
    );
  }
  if (runtime().config.allowPrivateHosts) return;
  if (isPrivateLiteral(url.hostname) || /(^|\.)localhost\.?$/.test(url.hostname)) {
    refuseField(
      path,
      'url_private',
      'Private and loopback addresses need ALLOW_PRIVATE_HOSTS on the server.',
    );
  }
  if (url.protocol !== 'https:') refuseField(path, 'url_insecure', 'The address must start with https://.');
}

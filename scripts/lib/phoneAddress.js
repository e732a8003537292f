const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
const WIRELESS = /^(wl|wi-?fi|en0$)/i;
const VIRTUAL =
  /^(br-|bridge|docker|ppp|tailscale|tap|tun|utun|vbox|veth|virbr|vmnet|wg|zt)|virtual|vmware|vpn/i;

/** The address at which a phone on the same Wi-Fi finds this machine, of `os.networkInterfaces()`. */
export function choosePhoneAddress(interfaces, { PHONE_HOST } = {}) {
  const own = Object.entries(interfaces).flatMap(([name, addresses]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({ name, address })),
  );
  const listed = own.map(({ name, address }) => `${address} (${name})`).join(', ') || 'none';
  const wanted = PHONE_HOST?.trim();
  if (wanted) {
    if (own.some(({ address }) => address === wanted)) return wanted;
    throw new Error(`PHONE_HOST is "${wanted}", but this machine's addresses are: ${listed}.`);
  }

  const local = PRIVATE_RANGES.flatMap((range) =>
    own.filter(({ name, address }) => range.test(address) && !VIRTUAL.test(name)),
  );
  const best = local.find(({ name }) => WIRELESS.test(name)) ?? local[0];
  if (best) return best.address;
  throw new Error(
    `No local network was found. Join the phone's Wi-Fi, or set PHONE_HOST to one of: ${listed}.`,
  );
}

const { once } = require('node:events');
const net = require('node:net');
const os = require('node:os');

// A phone cannot reach the addresses of container, virtual machine and VPN interfaces.
const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tun|utun|vboxnet|veth|virbr|vmnet|wg)/;

const findLanAddress = () =>
  Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

/** Binds `port` and releases it. Resolves to the bound port, which is a free one when `port` is 0. */
const probePort = async (port, host) => {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
};

module.exports = { findLanAddress, probePort };

import { BlockList, isIP } from "node:net";

function networks(...blocks: string[]): (address: string) => boolean {
  const list = new BlockList();
  const familyOf = (address: string) => (isIP(address) === 6 ? "ipv6" : "ipv4");
  for (const block of blocks) {
    const [address = "", bits] = block.split("/");
    list.addSubnet(address, Number(bits), familyOf(address));
  }
  return (host) => {
    const address = host.replace(/^\[(.*)]$/, "$1");
    return list.check(address, familyOf(address));
  };
}

const isLoopbackAddress = networks("127.0.0.0/8", "::1/128");
const isPrivateAddress = networks(
  ...["10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16", "169.254.0.0/16"],
  ...["fc00::/7", "fe80::/10"],
);

/** `host` is a name or an address, without a port. */
export function isLoopback(host: string): boolean {
  return host === "localhost" || isLoopbackAddress(host);
}

export function isOnLocalNetwork(host: string): boolean {
  return isLoopback(host) || isPrivateAddress(host) || host.endsWith(".local");
}

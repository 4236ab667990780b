const IPV4_ADDRESS = /^([1-9]\d{0,2}\.\d{1,3}\.\d{1,3})\.\d{1,3}$/;
const SUBNET_HOST_COUNT = 254;

/** The other hosts of the /24 that contains `ipAddress`. Empty unless it is an assigned IPv4 address. */
export function listSubnetHosts(ipAddress: string | null): string[] {
  const prefix = IPV4_ADDRESS.exec(ipAddress ?? "")?.[1];
  if (prefix === undefined) return [];
  return Array.from({ length: SUBNET_HOST_COUNT }, (_, index) => `${prefix}.${index + 1}`).filter(
    (host) => host !== ipAddress,
  );
}

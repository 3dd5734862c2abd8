export interface HostPacing {
  /** Requests to this domain and its subdomains share one queue. */
  domain: string;
  /** The minimum time between the starts of two requests. */
  intervalSeconds: number;
}

const DEFAULT_INTERVAL_SECONDS = 1;

const HOST_PACINGS: HostPacing[] = [
  // Both robots.txt files ask for 30 seconds.
  { domain: 'www.fda.gov', intervalSeconds: 30 },
  { domain: 'accessdata.fda.gov', intervalSeconds: 30 },
  // openFDA allows 240 requests a minute without a key.
  { domain: 'api.fda.gov', intervalSeconds: 0.3 },
  // EMA has answered 429 after as few as four requests in a minute.
  { domain: 'ema.europa.eu', intervalSeconds: 20 },
  // The Union Register and DailyMed publish no limit. Other clients send up to two a second.
  { domain: 'ec.europa.eu', intervalSeconds: 1 },
  { domain: 'nlm.nih.gov', intervalSeconds: 0.5 },
  // SEC allows ten requests a second over all its hosts.
  { domain: 'sec.gov', intervalSeconds: 0.2 },
];

export function isInDomain(hostname: string, domain: string): boolean {
  return `.${hostname}`.endsWith(`.${domain}`);
}

export function getHostPacing(hostname: string): HostPacing {
  return (
    HOST_PACINGS.find(({ domain }) => isInDomain(hostname, domain)) ?? {
      domain: hostname,
      intervalSeconds: DEFAULT_INTERVAL_SECONDS,
    }
  );
}

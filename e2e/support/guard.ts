import type { BrowserContext } from '@playwright/test';

const OWN_ADDRESS = /^((http|ws):\/\/127\.0\.0\.1[:/]|blob:|data:|about:)/;

/** Collects what no page may do: contact a host that the test did not start, or throw an uncaught error. */
export class Guard {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  watch(context: BrowserContext): void {
    context.on('weberror', (thrown) => this.seen.push(`Uncaught ${thrown.error().stack ?? thrown.error().message}`));
    context.on('request', (request) => {
      if (!OWN_ADDRESS.test(request.url())) this.seen.push(`Contacted ${request.url()}`);
    });
  }

  /** For an address or error that the test provokes on purpose. The request still never leaves the machine. */
  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  faults(): string[] {
    return this.seen.filter((fault) => !this.allowed.some((pattern) => pattern.test(fault)));
  }
}

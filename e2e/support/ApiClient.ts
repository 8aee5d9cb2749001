import {expect} from '@playwright/test';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {API_URL} from './environment';

const EXTRACTION_WAIT_MS = 70_000;

/** Calls the real API from the test process. A status other than 2xx throws. */
export class ApiClient {
  constructor(private readonly headers: Record<string, string> = {}) {}

  withHeaders(headers: Record<string, string>) {
    return new ApiClient({...this.headers, ...headers});
  }

  withBusiness(businessId: string) {
    return this.withHeaders({'X-Business-Id': businessId});
  }

  get(route: string) {
    return this.sendRequest('GET', route);
  }

  post(route: string, body?: object) {
    return this.sendRequest('POST', route, body);
  }

  patch(route: string, body: object) {
    return this.sendRequest('PATCH', route, body);
  }

  delete(route: string) {
    return this.sendRequest('DELETE', route);
  }

  /** Saves a manual invoice with the products that the server matches or proposes, as the app does. */
  async createDraftInvoice(invoice: object) {
    const {lines} = await this.post('/invoices/preview', invoice);
    return this.post('/invoices', {...invoice, lines});
  }

  /** Enters an invoice manually and confirms it. Resolves with {invoice, pricePoints, alerts}. */
  async createConfirmedInvoice(invoice: object) {
    const {id} = await this.createDraftInvoice(invoice);
    return this.post(`/invoices/${id}/confirm`);
  }

  /** Uploads the pages and resolves with the invoice once its status is no longer 'processing'. */
  async uploadInvoice(...pagePaths: string[]) {
    const formData = new FormData();
    for (const pagePath of pagePaths) {
      formData.append('pages', new Blob([readFileSync(pagePath)]), path.basename(pagePath));
    }
    const {id} = await this.post('/invoices', formData);
    await expect
      .poll(async () => (await this.get(`/invoices/${id}`)).status, {timeout: EXTRACTION_WAIT_MS})
      .not.toBe('processing');
    return this.get(`/invoices/${id}`);
  }

  private async sendRequest(method: string, route: string, body?: object) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(API_URL + route, {
      method,
      headers: isJson ? {...this.headers, 'Content-Type': 'application/json'} : this.headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned status ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
}

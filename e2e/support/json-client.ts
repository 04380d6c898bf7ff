/** Calls a JSON API, and throws on any status outside 2xx. */
export class JsonClient {
  constructor(
    private readonly baseUrl: string,
    private readonly token?: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.send('POST', path, body);
  }

  put<Result>(path: string, body: object): Promise<Result> {
    return this.send('PUT', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.send('PATCH', path, body);
  }

  delete<Result>(path: string): Promise<Result> {
    return this.send('DELETE', path);
  }

  private async send<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }
}

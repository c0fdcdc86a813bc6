// Sets up organizations and people through the real API, as their admins would.
import { randomBytes, randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

const unique = () => randomBytes(4).toString('hex');

export type Reply = { status: number; body: any; headers: Headers };
export type Client = ReturnType<typeof clientOf>;
export type Person = Client & {
  id: string;
  orgId: string;
  email: string;
  password: string;
  name: string;
  refreshToken: string;
};

/** A write has a new key, as the app's do. `send` answers whatever the status; the verbs return the body, and throw unless the call succeeded. */
export function clientOf(url: string, token?: string) {
  const client = {
    url,
    token,
    async send(
      method: string,
      path: string,
      body?: unknown,
      headers: Record<string, string> = {},
    ): Promise<Reply> {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(this.url + path, {
        method,
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        headers: {
          ...(this.token && { authorization: `Bearer ${this.token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...(method !== 'GET' && { 'idempotency-key': randomUUID() }),
          ...headers,
        },
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const json = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: json ? JSON.parse(bytes.toString()) : bytes,
      };
    },
    async must(method: string, path: string, body?: unknown) {
      const reply = await this.send(method, path, body);
      if (reply.status >= 300)
        throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    },
    get(path: string) {
      return this.must('GET', path);
    },
    post(path: string, body?: unknown) {
      return this.must('POST', path, body);
    },
    patch(path: string, body: unknown) {
      return this.must('PATCH', path, body);
    },
    delete(path: string) {
      return this.must('DELETE', path);
    },
    async status(method: string, path: string, body?: unknown) {
      return (await this.send(method, path, body)).status;
    },
    /** Every item of a list, over all its pages. */
    async all(path: string) {
      const items: any[] = [];
      for (let cursor = ''; ;) {
        const page = await this.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
        items.push(...page.items);
        if (!(cursor = page.next)) return items;
      }
    },
  };
  return client;
}

function personOf(url: string, { accessToken, refreshToken, user }: any): Person {
  const { id, orgId, email, displayName: name } = user;
  return { ...clientOf(url, accessToken), id, orgId, email, name, password: PASSWORD, refreshToken };
}

export async function signUp(url: string, name = 'Founder'): Promise<Person> {
  const body = { email: `${unique()}@example.org`, password: PASSWORD, displayName: name };
  return personOf(url, await clientOf(url).post('/auth/register', body));
}

/** Access tokens last 15 minutes: call this after moving the server's clock. */
export async function renew(...people: Person[]) {
  for (const person of people) {
    const { accessToken, refreshToken } = await person.post('/auth/refresh', {
      refreshToken: person.refreshToken,
    });
    Object.assign(person, { token: accessToken, refreshToken });
  }
}

export type Organization = Awaited<ReturnType<typeof createOrganization>>;
type Fields = { name?: string; code?: string; type?: string; timeZone?: string };

/** An organization of one person, its admin. */
export async function createOrganization(url: string, fields: Fields = {}) {
  const code = fields.code ?? `O${unique().toUpperCase()}`;
  const admin = await signUp(url, `${code} Admin`);
  const org = await admin.post('/organizations', {
    name: `Office ${code}`,
    type: 'agency',
    timeZone: 'UTC',
    ...fields,
    code,
  });
  admin.orgId = org.id;
  return {
    id: org.id as string,
    name: org.name as string,
    code,
    admin,
    addDepartment: async (name: string): Promise<string> => (await admin.post('/departments', { name })).id,
    async hire(
      role: string,
      departmentId: string | null,
      name = `${code} ${role} ${unique()}`,
    ): Promise<Person> {
      const { code } = await admin.post('/invitations', {
        email: `${unique()}@example.org`,
        role,
        departmentId,
      });
      return personOf(
        url,
        await clientOf(url).post('/auth/activate', { code, password: PASSWORD, displayName: name }),
      );
    },
  };
}

export type Office = Awaited<ReturnType<typeof createOffice>>;

/** An organization with a clerk in "Records", and a manager and a staff member in "Finance". */
export async function createOffice(url: string, fields: Fields = {}) {
  const org = await createOrganization(url, fields);
  const records = await org.addDepartment('Records');
  const finance = await org.addDepartment('Finance');
  const [clerk, manager, staff] = await Promise.all([
    org.hire('clerk', records, `${org.code} Clerk`),
    org.hire('manager', finance, `${org.code} Manager`),
    org.hire('staff', finance, `${org.code} Staff`),
  ]);
  return { ...org, records, finance, clerk, manager, staff };
}

/** Returns the id of the active link. */
export async function link(a: Organization, b: Organization): Promise<string> {
  const { id } = await a.admin.post('/partners', { code: b.code });
  await b.admin.post(`/partners/${id}/accept`);
  return id;
}

export const draft = (author: Client, fields: object = {}) =>
  author.post('/documents', {
    title: 'Budget request',
    direction: 'outgoing',
    docType: 'letter',
    priority: 'normal',
    ...fields,
  });

export const toUser = ({ id }: { id: string }, copy?: boolean) => ({ toType: 'user', toId: id, copy });
export const toDepartment = (id: string, copy?: boolean) => ({ toType: 'department', toId: id, copy });
export const toOrg = ({ id }: { id: string }) => ({ toType: 'org', toId: id });

export const route = (holder: Client, { id }: { id: string }, recipients: object[], fields: object = {}) =>
  holder.post(`/documents/${id}/route`, { recipients, ...fields });

export const comment = (author: Client, { id }: { id: string }, text: string, parentType = 'document') =>
  author.post('/comments', { parentType, parentId: id, text });

/** A multipart body with one file, by default a small PDF. */
export function fileBody(
  name = 'letter.pdf',
  content: string | Uint8Array<ArrayBuffer> = `%PDF-1.4\n% ${unique()}\n%%EOF\n`,
) {
  const body = new FormData();
  body.append('file', new Blob([Buffer.from(content)]), name);
  return body;
}

export const upload = (holder: Client, { id }: { id: string }, name?: string) =>
  holder.post(`/documents/${id}/attachments`, fileBody(name));

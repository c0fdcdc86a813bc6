import type { SignedIn, UserProfile } from '@docflow/domain';
import type { AxiosInstance } from 'axios';
import { ownerOf, parseStored } from '../storage/layout';
import type { Tabs, Vault } from '../sync/ports';
import { ignore } from '../sync/timing';

interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** Rises with each refresh, so that a tab can tell whether the stored pair is newer than its own. */
  turn: number;
}

/** What the vault holds. After expiry it has no tokens, and only says whose cache may stay. */
export interface StoredSession {
  format: 1;
  serverUrl: string;
  user: UserProfile;
  tokens: Tokens | null;
}

export const sessionOwner = (session: StoredSession): string => ownerOf(session.serverUrl, session.user.id);

export async function readSession(vault: Vault): Promise<StoredSession | undefined> {
  const session = parseStored<StoredSession>(await vault.read());
  return session?.format === 1 ? session : undefined;
}

export function sessionFrom(serverUrl: string, reply: SignedIn, previous?: StoredSession): StoredSession {
  const { user, accessToken, refreshToken } = reply;
  const turn = (previous?.tokens?.turn ?? 0) + 1;
  return { format: 1, serverUrl, user, tokens: { accessToken, refreshToken, turn } };
}

interface Needs {
  vault: Vault;
  tabs: Tabs;
  bare: AxiosInstance;
  signal: AbortSignal;
}

/** The tokens of one sign-in. */
export class Credentials {
  private renewal: Promise<void> | undefined;

  constructor(
    public session: StoredSession,
    private readonly needs: Needs,
  ) {}

  get authorization(): string {
    return `Bearer ${this.session.tokens?.accessToken}`;
  }

  /** Replaces an authorization that was refused. Calls that ask together share one refresh; tabs take turns. */
  async renew(refused: unknown): Promise<void> {
    if (refused !== this.authorization) return;
    this.renewal ??= this.needs.tabs
      .exclusive('refresh', () => this.refresh())
      .finally(() => (this.renewal = undefined));
    await this.renewal;
  }

  /** The stored session, unless another tab has signed this user out. */
  private async stored(): Promise<StoredSession | undefined> {
    const stored = await readSession(this.needs.vault);
    return stored && sessionOwner(stored) === sessionOwner(this.session) ? stored : undefined;
  }

  private async refresh(): Promise<void> {
    const { vault, tabs, bare, signal } = this.needs;
    const stored = await this.stored();
    if (stored?.tokens && stored.tokens.turn > (this.session.tokens?.turn ?? 0)) this.session = stored;
    const { serverUrl, tokens } = this.session;
    const body = { refreshToken: tokens?.refreshToken };
    const { data } = await bare.post<SignedIn>(`${serverUrl}/auth/refresh`, body, { signal });
    this.session = sessionFrom(serverUrl, data, this.session);
    // If this write fails, the stored refresh token still works: its successor has not been used.
    await tabs
      .exclusive('session', async () => {
        if ((await this.stored())?.tokens && !signal.aborted) await vault.write(JSON.stringify(this.session));
      })
      .catch(ignore);
  }
}

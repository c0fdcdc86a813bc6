import { z } from 'zod';

const ADDRESS_MESSAGE = 'Enter an address such as docs.example.org';

/** What people type or paste for a server: with or without a scheme, or any link into its web app. */
export const serverAddressInput = z.object({
  address: z
    .string()
    .trim()
    .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .regex(/^https?:\/\/[^\s/?#@]+([/?#]\S*)?$/i, ADDRESS_MESSAGE)
    .pipe(z.url(ADDRESS_MESSAGE))
    .transform((address) => new URL(address).origin),
});

/** A one-time code, pasted alone or inside its link. */
export const pastedCode = z.string().overwrite((typed) => /[?&]code=([^&#\s]+)/.exec(typed)?.[1] ?? typed);

import type { ApiSettings } from '@pista-b/api/config/server.config';
import type { Gateways, Mail, Prompt, Verdict } from '@pista-b/api/gateways/gateways';
import { cleanEmail, isEmail } from '@pista-b/core/api';

/** A fixed secret keeps sign-ins across restarts. Tests come from one address, and fast. */
export const DEV_SETTINGS: ApiSettings = {
  jwtSecret: 'pista-b-development-only-secret',
  bcryptRounds: 4,
  proxyHops: 0,
  requestsPerMinute: { address: 1_000_000, account: 1_000_000 },
};

const after = (prefix: string, token: string) =>
  token.startsWith(prefix) ? token.slice(prefix.length) : '';

function identify(idToken: string) {
  const email = cleanEmail(after('dev-google:', idToken));
  const identity = { googleId: `dev-${email}`, email, hostedByGoogle: true };
  return Promise.resolve(isEmail(email) ? identity : null);
}

function verify(purchaseToken: string): Promise<Verdict> {
  const purchaseId = after('dev-purchase:', purchaseToken);
  const purchase = { purchaseId, acknowledged: true };
  return Promise.resolve(purchaseId ? { state: 'purchased', purchase } : { state: 'unknown' });
}

function complete({ material }: Prompt) {
  const [, rule = ''] = /^Regla: (.+)$/m.exec(material) ?? [];
  const [page = 'página del tema'] = /página \d+/.exec(material) ?? [];
  const paragraphs = [
    `Vamos por partes. Lo que tienes que recordar es esto: ${rule}`,
    'Por ejemplo, imagina que te pasa camino al trabajo, con taco y con apuro: la regla es la misma. Y si te pasa de noche, en una calle vacía, tampoco cambia.',
    `Te recomiendo repasar la ${page}, decir la regla con tus palabras y hacer una sesión corta hoy mismo.`,
  ];
  return Promise.resolve(paragraphs.join('\n\n'));
}

/** Stand-ins for mail, Google, both stores and the tutor's model. */
export function standIns(log?: (line: string) => void) {
  const mailbox: Mail[] = [];
  const send = (mail: Mail) => {
    mailbox.push(mail);
    log?.(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}`);
    return Promise.resolve();
  };
  const gateways: Gateways = {
    mailer: { send },
    google: { identify },
    stores: {
      ios: { verify, readNotification: () => Promise.resolve(null) },
      android: {
        verify,
        acknowledge: () => Promise.resolve(),
        recentRefunds: () => Promise.resolve([]),
      },
    },
    model: { complete },
  };
  return { gateways, mailbox };
}

import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { OAuth2Client } from 'google-auth-library';
import jwt from 'jsonwebtoken';

import { GoogleGateway } from '../gateways/google.gateway';
import { onPostgres } from './support/backends';
import { newEmail, outcome, times } from './support/client';
import { loopbackService } from './support/loopback';

const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const keys = newKeys();

const certificates = loopbackService((app) =>
  app.get('/certs', (_request, response) => {
    response.json({ current: keys.publicKey.export({ type: 'spki', format: 'pem' }) });
  }),
);

function withGoogle(path = '/certs') {
  const endpoints = { oauth2FederatedSignonPemCertsUrl: certificates.url + path };
  // The library's default fetch is an ES module, which Jest cannot load.
  const client = new OAuth2Client({
    endpoints,
    transporterOptions: { fetchImplementation: fetch },
  });
  return { gateways: { google: new GoogleGateway(client, ['web', 'ios']) } };
}

const api = onPostgres(withGoogle);

const person = (claims = {}) => ({
  iss: 'https://accounts.google.com',
  aud: 'ios',
  exp: Math.floor(Date.now() / 1000) + 3600,
  sub: randomUUID(),
  email: `${randomUUID()}@gmail.com`,
  email_verified: true,
  ...claims,
});

const tokenOf = (claims, { privateKey } = keys) =>
  jwt.sign(claims, privateKey, { algorithm: 'RS256', keyid: 'current' });

const signIn = (claims, signer?) => api.post('/auth/google', { idToken: tokenOf(claims, signer) });

test('a Google account gets one account, which follows it to a new address', async () => {
  const ana = person();
  const firsts = await times(3, () => signIn(ana).expect(200));
  const later = await signIn({ ...ana, email: newEmail() }).expect(200);

  expect(new Set([...firsts, later].map(({ body }) => body.user.id)).size).toBe(1);
  expect((await api.device(later.body).currentUser()).email).toBe(ana.email);
  expect(outcome(await api.login(ana.email))).toBe('401 wrong_credentials');
});

test.each([
  ['for another app', { aud: 'someone-else' }],
  ['from another issuer', { iss: 'https://example.com' }],
  ['that expired', { iat: 1000, exp: 2000 }],
  ['with an unverified address', { email_verified: false }],
  ['with no address', { email: undefined }],
])('a token %s is refused', async (_what, claims) => {
  expect(outcome(await signIn(person(claims)))).toBe('401 google_refused');
});

test('a token that Google did not sign is refused, and not logged', async () => {
  expect(outcome(await signIn(person(), newKeys()))).toBe('401 google_refused');
  const standIn = await api.post('/auth/google', { idToken: 'dev-google:ana@gmail.com' });

  expect(outcome(standIn)).toBe('401 google_refused');
  expect(api.log()).not.toContain('eyJ');
});

test("an outage of Google's keys is not a refusal", async () => {
  const cutOff = await api.another(withGoogle('/missing'));
  const reply = await cutOff.post('/auth/google', { idToken: tokenOf(person()) });

  expect(outcome(reply)).toBe('503 unavailable');
});

test.each([
  ['Gmail', {}],
  ['Workspace', { email: newEmail(), hd: 'example.com' }],
])(
  "a stranger who registered someone's %s address is locked out by them",
  async (_what, claims) => {
    const owner = person(claims);
    const stranger = await api.register(owner.email);
    const code = await api.mailedCode(owner.email);
    const { body } = await signIn(owner).expect(200);

    expect((await api.device(body).currentUser()).id).toBe(stranger.user.id);
    expect(outcome(await stranger.send())).toBe('401 signed_out');
    expect(outcome(await api.login(owner.email))).toBe('401 wrong_credentials');
    expect(outcome(await api.reset(owner.email, code))).toBe('400 wrong_code');
  },
);

test("a stranger's sign-in that races the owner's does not survive it", async () => {
  const owner = person();
  await api.register(owner.email);
  const [, logins] = await Promise.all([
    signIn(owner).expect(200),
    times(8, () => api.login(owner.email)),
  ]);

  const uses = await times(8, (n) => api.device({ token: logins[n].body.token ?? '' }).send());
  expect(uses.map(outcome)).toEqual(Array(8).fill('401 signed_out'));
});

test('an address that Google does not host is linked only after a mailed code', async () => {
  const ana = person({ email: newEmail() });
  const phone = await api.register(ana.email);
  expect(outcome(await signIn(ana))).toBe('409 email_unverified');
  expect(outcome(await phone.send())).toBe('200');

  await api.reset(ana.email, await api.mailedCode(ana.email), 'clave nueva').expect(200);
  expect((await signIn(ana)).body.user.id).toBe(phone.user.id);
  expect(outcome(await api.login(ana.email, 'clave nueva'))).toBe('200');
});

test("a second Google account with the same address does not get the first one's", async () => {
  const first = person();
  await signIn(first).expect(200);

  expect(outcome(await signIn(person({ email: first.email })))).toBe('401 google_refused');
});

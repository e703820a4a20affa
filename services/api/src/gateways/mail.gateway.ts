import { createTransport } from 'nodemailer';

import { unreachable } from '../api-error';
import { DEADLINE_MS } from './deadline';
import type { Mail, Mailer } from './gateways';

interface MailSettings {
  host: string;
  port: number;
  auth?: { user: string; pass?: string };
  requireTLS: boolean;
  from: string;
}

export class MailGateway implements Mailer {
  private readonly transport;

  constructor({ from, ...server }: MailSettings) {
    this.transport = createTransport(
      {
        ...server,
        dnsTimeout: DEADLINE_MS,
        connectionTimeout: DEADLINE_MS,
        greetingTimeout: DEADLINE_MS,
        socketTimeout: DEADLINE_MS,
      },
      { from: { name: 'Pista B', address: from } },
    );
  }

  async send(mail: Mail): Promise<void> {
    try {
      await this.transport.sendMail(mail);
    } catch (error) {
      throw unreachable('The mail server', error);
    }
  }
}

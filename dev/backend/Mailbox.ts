import { setTimeout as sleep } from 'node:timers/promises';

const MAIL_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 5;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Collects the mail of either server, so that scripts and tests can read verification codes. */
export class Mailbox {
  private readonly unreadMails = new Set<Mail>();

  readonly addMail = (mail: Mail): void => {
    this.unreadMails.add(mail);
  };

  /** Waits for the next unread mail to `email`, and returns its code. */
  readonly readVerificationCode = async (email: string): Promise<string> => {
    const { text } = await this.readMail(email.trim().toLowerCase());
    const code = /^\s*(\d{8})\s*$/m.exec(text)?.[1];
    if (code === undefined) throw new Error(`mail to=${email} has no verification code: ${text}`);
    return code;
  };

  private async readMail(email: string): Promise<Mail> {
    for (let elapsedMs = 0; elapsedMs < MAIL_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      const mail = [...this.unreadMails].find(({ to }) => to.toLowerCase() === email);
      if (mail) {
        this.unreadMails.delete(mail);
        return mail;
      }
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`no mail to=${email} arrived within timeoutMs=${MAIL_TIMEOUT_MS}`);
  }
}

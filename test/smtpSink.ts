import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface SmtpSink {
  port: number;
  /** Returns the text of the latest mail to `email`. */
  getLatestText(email: string): string | undefined;
  close(): Promise<void>;
}

export async function startSmtpSink(host: string): Promise<SmtpSink> {
  const textsByRecipient = new Map<string, string | undefined>();
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then(mail => {
        for (const { address } of envelope.rcptTo) {
          textsByRecipient.set(address, mail.text);
        }
        acknowledge();
      }, acknowledge);
    },
  });
  const socketServer = smtpServer.listen(0, host);
  await once(socketServer, "listening");

  return {
    port: (socketServer.address() as AddressInfo).port,
    getLatestText: email => textsByRecipient.get(email.trim().toLowerCase()),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

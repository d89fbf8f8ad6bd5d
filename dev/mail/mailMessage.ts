export interface MailMessage {
  recipients: string[];
  subject: string;
  text: string;
  html: string | null;
  /** Header names are in lower case. */
  headers: Record<string, string>;
  /** The six-digit code, if this is a sign-in message. */
  signInCode: string | null;
}

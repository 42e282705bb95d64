export type Clock = {
  /** Returns epoch milliseconds. */
  getInstant(): number;
  /** Returns an IANA name such as `Asia/Seoul`. It changes when the device travels. */
  getTimeZone(): string;
};
